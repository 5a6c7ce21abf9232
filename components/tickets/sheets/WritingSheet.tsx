import isEmpty from 'lodash/isEmpty'
import type { ReactElement, ReactNode } from 'react'

import { Button } from '@/components/common/Button'
import { ChoiceChips } from '@/components/common/Chip'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { MAX_TICKET_PHOTOS, MAX_TICKET_TEXT } from '@/contract/tickets/rules'
import { isBlank } from '@/contract/typed'
import { useDraft } from '@/hooks/common/useDraft'
import { usePhotoDraft } from '@/hooks/common/usePhotoDraft'
import { readDraft } from '@/lib/offline/drafts'
import { photoDraftKey } from '@/lib/photos/photoDraft'

import type { Showing } from './types'

export interface Writing {
  note: string
  photos: string[]
}

interface Props extends Showing {
  title: string
  subtitle?: string
  /** The words and photos stay on the device under this key until they are sent. */
  draftKey: string
  label: string
  /** Says who will read it. */
  readers: string
  presets?: readonly string[]
  mayBeEmpty?: boolean
  sendLabel: string
  onSend: (writing: Writing) => Promise<unknown>
  /** Called once nothing is left of the draft, whether it was sent or thrown away. */
  onDiscard?: () => void
  /** Stands above the words. */
  children?: ReactNode
}

export function WritingSheet({
  draftKey,
  label,
  readers,
  presets = [],
  mayBeEmpty = false,
  sendLabel,
  onSend,
  onDiscard,
  children,
  ...sheet
}: Props): ReactElement {
  const [note, setNote, discardNote] = useDraft(draftKey, '')
  const photos = usePhotoDraft(draftKey, { max: MAX_TICKET_PHOTOS })
  const hasNothing = isBlank(note) && photos.photos.length === 0

  function discard(): void {
    discardNote()
    photos.clear()
    onDiscard?.()
  }

  async function send(): Promise<void> {
    await onSend({ note, photos: await photos.upload() })
    photos.clearSent()
    // The answer can come late, after something new has been written.
    if ((readDraft(draftKey) ?? '') !== note) return
    discardNote()
    if (!isEmpty(readDraft(photoDraftKey(draftKey)))) return
    sheet.onClose()
    onDiscard?.()
  }

  /** A preset stands in for another preset, but never for what someone has typed. */
  const addPreset = (preset: string): void =>
    setNote(!isBlank(note) && !presets.includes(note) ? `${note.trimEnd()} ${preset}` : preset)

  return (
    <Sheet
      {...sheet}
      offlineReason="Reconnect to send this. What you write is kept."
      footer={
        <Button
          needsNetwork
          label={sendLabel}
          disabled={hasNothing && !mayBeEmpty}
          onPress={send}
        />
      }>
      <RestoredDraft draftKeys={[draftKey, photoDraftKey(draftKey)]} onDiscard={discard} />
      {children}
      <TextField
        multiline
        label={label}
        hint={readers}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_TICKET_TEXT}
        inputClassName="min-h-20"
      />
      {presets.length > 0 && (
        <ChoiceChips
          scroll
          label="Quick notes"
          options={presets.map((preset) => ({ value: preset, label: preset }))}
          value={note}
          onChange={addPreset}
        />
      )}
      <PhotoPicker draft={photos} label="Photos" />
    </Sheet>
  )
}
