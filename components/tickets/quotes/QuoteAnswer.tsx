import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { formatRupees } from '@/contract/money'
import type { Quote, TicketSummary } from '@/contract/tickets/records'
import { useApproveQuoteMutation, useDeclineQuoteMutation } from '@/lib/api/quotes'
import { toast } from '@/lib/toast'

interface Props {
  ticket: TicketSummary
  quote: Pick<Quote, 'id' | 'amount'>
  /** In a list. */
  small?: boolean
  /** In place of declining at once. */
  onDecline?: () => void
}

export function QuoteAnswer({ ticket, quote, small, onDecline }: Props): ReactElement {
  const [approve] = useApproveQuoteMutation()
  const [decline] = useDeclineQuoteMutation()
  const amount = formatRupees(quote.amount)
  const what = `${amount} for #${ticket.number}`

  async function answer(send: typeof approve | typeof decline, outcome: string): Promise<void> {
    await send({ id: ticket.id, quoteId: quote.id }).unwrap()
    toast.success(`${outcome} ${what}`)
  }

  // A revised quote gets new buttons, so that a retry or a press under way never answers it.
  return (
    <ButtonRow key={quote.id}>
      <Button
        needsNetwork
        small={small}
        variant="outline"
        label="Decline"
        spokenLabel={`Decline ${what}`}
        onPress={onDecline ?? (() => answer(decline, 'Declined'))}
      />
      <Button
        needsNetwork
        small={small}
        label={`Approve ${amount}`}
        spokenLabel={`Approve ${what}`}
        onPress={() => answer(approve, 'Approved')}
      />
    </ButtonRow>
  )
}
