import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import type { Visit, VisitSide } from '@/contract/visits'
import { privateNoteInput } from '@/contract/visits/afterwards'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useSavePrivateNoteMutation } from '@/lib/api/afterVisits'

export const NOTE_READERS: Record<VisitSide, string> = {
  tenant: 'Only you see this',
  owner: 'Only your team sees this'
}

const EXAMPLES: Record<VisitSide, string> = {
  tenant: 'Bright kitchen, noisy road. Ask about parking.',
  owner: 'Wants a ground-floor room. Call on Monday.'
}

interface Props {
  visit: Pick<Visit, 'id' | 'side' | 'privateNote'>
  visible: boolean
  onClose: () => void
}

export function PrivateNoteSheet({ visit, ...sheet }: Props): ReactElement {
  const { id, side, privateNote = '' } = visit
  const [save] = useSavePrivateNoteMutation()
  const draftKey = `visit-private-note:${id}`
  const form = useApiForm({
    schema: privateNoteInput,
    defaultValues: { text: privateNote },
    editsRecord: true,
    visible: sheet.visible,
    draftKey,
    async onSubmit({ text }): Promise<void> {
      await save({ id, text }).unwrap()
      sheet.onClose()
    }
  })

  return (
    <Sheet
      {...sheet}
      title="Private note"
      subtitle={`${NOTE_READERS[side]}.`}
      offlineReason="Reconnect to save. What you type is kept."
      footer={<Button needsNetwork label="Save note" onPress={form.submit} />}>
      <RestoredDraft draftKeys={[draftKey]} onDiscard={form.discard} />
      <FormText
        form={form}
        name="text"
        label="Note"
        placeholder={EXAMPLES[side]}
        multiline
        inputClassName="min-h-32"
      />
    </Sheet>
  )
}
