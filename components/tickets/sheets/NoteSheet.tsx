import { randomUUID } from 'expo-crypto'
import { useRef, type ReactElement } from 'react'
import { View } from 'react-native'

import { Segments } from '@/components/common/Segments'
import { Text } from '@/components/common/Text'
import type { Role } from '@/contract/endpoint'
import type { Ticket } from '@/contract/tickets/records'
import { isForRole } from '@/contract/tickets/rules'
import { useDraft } from '@/hooks/common/useDraft'
import { noteDraftKey } from '@/hooks/tickets/useNoteDraft'
import { useViewer } from '@/hooks/tickets/useViewer'
import { useAddTicketNoteMutation } from '@/lib/api/tickets'

import type { TicketSheetProps } from './types'
import { WritingSheet, type Writing } from './WritingSheet'

const PRESETS: Record<Role, string[]> = {
  staff: ['Needs a part', 'Nobody home', 'On my way', 'Coming back tomorrow'],
  owner: ['We are on it', 'Someone will come today', 'Please send a photo'],
  tenant: []
}

const AUDIENCES = [
  { value: false, label: 'Shared' },
  { value: true, label: 'Private' }
]

function readersOf({ reportCount, tenantId }: Ticket, isPrivate: boolean): string {
  if (isPrivate) return 'Only the owner and the assignee see this.'
  if (reportCount > 0) return 'Every resident who reported this sees the words, but not the photos.'
  return tenantId ? 'The tenant sees this and is notified.' : 'No resident follows this ticket yet.'
}

export function NoteSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id } = ticket
  const { role } = useViewer()
  const isTeam = isForRole('writePrivately', role)
  const [addNote] = useAddTicketNoteMutation()
  // Kept with the words, so that a private draft never comes back as a shared one.
  const [isPrivate, setPrivate, forgetAudience] = useDraft(`ticket-note-private:${id}`, false)
  const unanswered = useRef<{ content: string; clientId: string }>(undefined)

  async function send(writing: Writing): Promise<void> {
    const note = { ...writing, private: isPrivate }
    const content = JSON.stringify(note)
    if (unanswered.current?.content !== content) {
      unanswered.current = { content, clientId: randomUUID() }
    }
    await addNote({ id, ...note, clientId: unanswered.current.clientId }).unwrap()
    unanswered.current = undefined
    forgetAudience()
  }

  return (
    <WritingSheet
      {...sheet}
      title={isTeam ? 'Add a note' : 'Add a comment'}
      draftKey={noteDraftKey(id)}
      label={isTeam ? 'Note' : 'Comment'}
      presets={PRESETS[role]}
      sendLabel={isPrivate ? 'Save private note' : 'Send'}
      onSend={send}>
      {isTeam && (
        <View className="gap-2">
          <Segments
            label="Who sees it"
            options={AUDIENCES}
            value={isPrivate}
            onChange={setPrivate}
          />
          <Text variant="detail">{readersOf(ticket, isPrivate)}</Text>
        </View>
      )}
    </WritingSheet>
  )
}
