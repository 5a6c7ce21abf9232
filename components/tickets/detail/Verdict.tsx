import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Text } from '@/components/common/Text'
import { TextField } from '@/components/common/TextField'
import type { Ticket } from '@/contract/tickets/records'
import { MAX_TICKET_TEXT } from '@/contract/tickets/rules'
import { ticketLink } from '@/contract/tickets/wording'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useDraft } from '@/hooks/common/useDraft'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useCan } from '@/hooks/tickets/useCan'
import { useRateTicketMutation, useSayNotFixedMutation } from '@/lib/api/tickets'
import { TENANTS_READERS } from '@/lib/tickets/readers'
import { toast } from '@/lib/toast'

import { WritingSheet, type Writing } from '../sheets/WritingSheet'
import { Stars } from '../Stars'

function Rating({ id }: { id: string }): ReactElement {
  const [rate] = useRateTicketMutation()
  const [rating, setRating] = useState(0)
  const draftKey = `ticket-rating:${id}`
  const [note, setNote, discardNote] = useDraft(draftKey, '')

  async function send(): Promise<void> {
    await rate({ id, rating, note }).unwrap()
    discardNote()
    toast.success('Thanks for your rating')
  }

  return (
    <>
      <Text variant="heading" role="heading" aria-level={2} className="text-center">
        How was the repair?
      </Text>
      <Stars value={rating} onChange={setRating} />
      {rating > 0 && (
        <>
          <RestoredDraft draftKeys={[draftKey]} onDiscard={discardNote} />
          <TextField
            label="Anything to add? (optional)"
            hint={TENANTS_READERS}
            value={note}
            onChangeText={setNote}
            maxLength={MAX_TICKET_TEXT}
          />
          <Button needsNetwork label="Send rating" onPress={send} />
        </>
      )}
    </>
  )
}

/** The tenant's last word on a completed repair: stars, or "Not fixed". */
export function Verdict({ ticket }: { ticket: Ticket }): ReactElement {
  const { id } = ticket
  const can = useCan(ticket)
  const { openLink } = useScreenLinks()
  const complaint = useDisclosure()
  const [sayNotFixed] = useSayNotFixedMutation()

  async function complain(writing: Writing): Promise<void> {
    const followUp = await sayNotFixed({ id, ...writing }).unwrap()
    openLink(ticketLink(followUp.id))
  }

  return (
    <>
      {can('sayNotFixed') && (
        <View className="gap-2 rounded-2xl bg-surface p-4">
          {can('rate') && <Rating id={id} />}
          <View className="flex-row flex-wrap items-center justify-center">
            <Text variant="detail">Is the problem still there?</Text>
            <Button small variant="dangerLink" label="Not fixed" onPress={complaint.open} />
          </View>
        </View>
      )}
      <WritingSheet
        {...complaint}
        mayBeEmpty
        title="Not fixed?"
        subtitle="This opens a new ticket with your first description and photos"
        draftKey={`ticket-not-fixed:${id}`}
        label="What is still wrong? (optional)"
        readers={TENANTS_READERS}
        sendLabel="Open a new ticket"
        onSend={complain}
      />
    </>
  )
}
