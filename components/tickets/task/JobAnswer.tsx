import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow, type ButtonProps } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { ReasonSheet } from '@/components/common/ReasonSheet'
import { Text } from '@/components/common/Text'
import { colors, tones } from '@/constants/theme'
import type { Ticket } from '@/contract/tickets/records'
import { isOpen, isUnanswered, MAX_TICKET_TEXT } from '@/contract/tickets/rules'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useCan } from '@/hooks/tickets/useCan'
import { useAcceptJobMutation, useTurnDownJobMutation } from '@/lib/api/jobs'

import type { Look } from '../looks'

const REASONS = ['Busy', 'Too far', 'Not my work']

/** A tradesperson has not said yes to it: not yet, or they have said no. */
export const isUntaken = (ticket: Ticket): boolean =>
  isUnanswered(ticket) || (isOpen(ticket.status) && ticket.jobState === 'turned_down')

function standingOf(ticket: Ticket): (Look & { words: string }) | null {
  if (!ticket.jobState) return null
  if (ticket.status === 'completed') {
    return { icon: 'checkmark-circle', tone: 'success', words: 'Job done. Thank you' }
  }
  if (isUnanswered(ticket)) {
    const from = `from ${ticket.people?.owner.name}`
    return ticket.urgency === 'emergency'
      ? { icon: 'warning', tone: 'danger', words: `Urgent job ${from}` }
      : { icon: 'construct', tone: 'info', words: `New job ${from}` }
  }
  return isUntaken(ticket) ? { icon: 'thumbs-down', tone: 'danger', words: 'You said no' } : null
}

/** Greets someone who has only a link, before they take the job and once it is done. */
export function JobStanding({ ticket }: { ticket: Ticket }): ReactElement | null {
  const standing = standingOf(ticket)
  if (!standing) return null
  const { icon, tone, words } = standing
  return (
    <View
      className="flex-row items-center gap-3 rounded-2xl p-3"
      style={{ backgroundColor: colors[tones[tone].ground] }}>
      <Icon name={icon} size={28} color={tones[tone].text} />
      <Text variant="heading" tone={tone} className="flex-1">
        {words}
      </Text>
    </View>
  )
}

type TurnDownProps = { ticket: Ticket } & Omit<ButtonProps, 'onPress'>

export function TurnDownButton({ ticket, ...button }: TurnDownProps): ReactElement {
  const can = useCan(ticket)
  const sheet = useDisclosure()
  const [turnDown] = useTurnDownJobMutation()
  return (
    <>
      {can('turnDown') && <Button needsNetwork {...button} onPress={sheet.open} />}
      <ReasonSheet
        {...sheet}
        danger
        optional
        title="Cannot do this job?"
        subtitle="We will tell the owner"
        presets={REASONS}
        draftKey={`job-turn-down:${ticket.id}`}
        maxLength={MAX_TICKET_TEXT}
        confirmLabel="I cannot do it"
        onConfirm={(note) => turnDown({ id: ticket.id, note })}
      />
    </>
  )
}

/** Yes or no, in place of the next step. After a no, the yes stays for a slip of the thumb. */
export function JobAnswer({ ticket }: { ticket: Ticket }): ReactElement {
  const [accept] = useAcceptJobMutation()
  const hasSaidNo = ticket.jobState === 'turned_down'
  return (
    <>
      <Text variant="heading" className="text-center">
        {hasSaidNo ? 'Can you do it after all?' : 'Can you do this job?'}
      </Text>
      <ButtonRow>
        {!hasSaidNo && (
          <TurnDownButton large ticket={ticket} variant="outline" icon="thumbs-down" label="No" />
        )}
        <Button
          large
          needsNetwork
          variant="success"
          icon="thumbs-up"
          label="Yes"
          onPress={() => accept({ id: ticket.id })}
        />
      </ButtonRow>
    </>
  )
}
