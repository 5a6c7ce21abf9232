import type { ReactElement } from 'react'

import { Button, type ButtonProps } from '@/components/common/Button'
import type { TicketSummary } from '@/contract/tickets/records'
import { useMe } from '@/hooks/common/useMe'
import { useAcknowledgeTicketMutation } from '@/lib/api/tickets'
import { toast } from '@/lib/toast'

const LABEL = 'I’m on it'

interface Props extends Pick<ButtonProps, 'small' | 'variant' | 'className'> {
  ticket: Pick<TicketSummary, 'id' | 'number'>
}

/** Tells the resident and the rest of the team that someone has seen an emergency. */
export function AcknowledgeButton({ ticket: { id, number }, ...look }: Props): ReactElement {
  const me = useMe()
  const [acknowledge] = useAcknowledgeTicketMutation()

  async function send(): Promise<void> {
    const { acknowledgedById, acknowledgedByName } = await acknowledge({ id }).unwrap()
    if (acknowledgedById === me.id) toast.success(`You are on #${number}`)
    else if (acknowledgedByName) toast.info(`${acknowledgedByName} is already on #${number}`)
  }

  return (
    <Button
      needsNetwork
      variant="danger"
      label={LABEL}
      spokenLabel={look.small ? `${LABEL}, #${number}` : undefined}
      onPress={send}
      {...look}
    />
  )
}
