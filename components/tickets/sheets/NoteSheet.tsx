import { randomUUID } from 'expo-crypto'
import { useRef, type ReactElement } from 'react'

import { Segments } from '@/components/common/Segments'
import { isForSide } from '@/contract/tickets/rules'
import type { TicketSide } from '@/contract/tickets/terms'
import { useDraft } from '@/hooks/common/useDraft'
import { useLink } from '@/hooks/common/useLink'
import { noteDraftKey, useHasUnsentNote } from '@/hooks/tickets/useNoteDraft'
import { useAddTicketNoteMutation } from '@/lib/api/tickets'
import { whoReads } from '@/lib/tickets/readers'

import type { TicketSheetProps } from './types'
import { WritingSheet, type Writing } from './WritingSheet'

const PRESETS: Record<TicketSide, string[]> = {
  assignee: ['Needs a part', 'Nobody home', 'Coming back tomorrow'],
  team: ['We are on it', 'Someone will come today', 'Please send a photo'],
  tenant: []
}

const AUDIENCES = [
  { value: false, label: 'Shared' },
  { value: true, label: 'Private' }
]

export function NoteSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, side } = ticket
  const writesNotes = isForSide('writePrivately', side)
  // A link reads no private note, not even its own.
  const hasPrivateNotes = !useLink() && writesNotes
  const [addNote] = useAddTicketNoteMutation()
  // Kept with the words, so that a private draft never comes back as a shared one.
  const [isPrivate, setPrivate, forgetAudience] = useDraft(`ticket-note-private:${id}`, false)
  const hasUnsent = useHasUnsentNote(id)
  const unanswered = useRef<{ content: string; clientId: string }>(undefined)

  async function send(writing: Writing): Promise<void> {
    const note = { ...writing, private: isPrivate }
    const content = JSON.stringify(note)
    if (unanswered.current?.content !== content) {
      unanswered.current = { content, clientId: randomUUID() }
    }
    await addNote({ id, ...note, clientId: unanswered.current.clientId }).unwrap()
    unanswered.current = undefined
  }

  function close(): void {
    if (!hasUnsent) forgetAudience()
    sheet.onClose()
  }

  return (
    <WritingSheet
      {...sheet}
      onClose={close}
      title={writesNotes ? 'Add a note' : 'Add a comment'}
      draftKey={noteDraftKey(id)}
      label={writesNotes ? 'Note' : 'Comment'}
      readers={whoReads(ticket, isPrivate ? 'team' : 'reporters')}
      onDiscard={forgetAudience}
      presets={PRESETS[side]}
      sendLabel={isPrivate ? 'Save private note' : 'Send'}
      onSend={send}>
      {hasPrivateNotes && (
        <Segments label="Who sees it" options={AUDIENCES} value={isPrivate} onChange={setPrivate} />
      )}
    </WritingSheet>
  )
}
