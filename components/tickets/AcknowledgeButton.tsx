import type { ReactElement } from 'react'

import { Button, type ButtonProps } from '@/components/common/Button'
import type { TicketSummary } from '@/contract/tickets/records'
import { useMe } from '@/hooks/common/useMe'
import { useAcknowledgeTicketMutation } from '@/lib/api/tickets'
import { toast } from '@/lib/toast'

const LABEL = 'I’m on it'

interface Props extends Pick<ButtonProps, 'small' | 'variant' | 'className'> {
  ticket: TicketSummary
  /** Other reports of the same fault, which are acknowledged with it. */
  alike?: TicketSummary[]
}

/** Tells the resident and the rest of the team that someone has seen an emergency. */
export function AcknowledgeButton({ ticket, alike = [], ...look }: Props): ReactElement {
  const me = useMe()
  const name = `#${ticket.number}${alike.length ? ` and ${alike.length} more` : ''}`
  const [acknowledge] = useAcknowledgeTicketMutation()

  async function send(): Promise<void> {
    const [{ acknowledgedById, acknowledgedByName }] = await Promise.all([
      acknowledge({ id: ticket.id }).unwrap(),
      ...alike.map(({ id }) => acknowledge({ id }).unwrap())
    ])
    if (acknowledgedById === me.id) toast.success(`You are on ${name}`)
    else if (acknowledgedByName) toast.info(`${acknowledgedByName} is already on #${ticket.number}`)
  }

  return (
    <Button
      needsNetwork
      variant="danger"
      label={LABEL}
      spokenLabel={look.small ? `${LABEL}, ${name}` : undefined}
      onPress={send}
      {...look}
    />
  )
}
