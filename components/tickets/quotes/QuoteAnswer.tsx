import upperFirst from 'lodash/upperFirst'
import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { formatRupees } from '@/contract/money'
import type { Quote, TicketSummary } from '@/contract/tickets/records'
import { ticketName } from '@/contract/tickets/wording'
import { useApproveQuoteMutation, useDeclineQuoteMutation } from '@/lib/api/quotes'
import { shareText } from '@/lib/device/share'
import { announceFailure } from '@/lib/failures'
import { toast } from '@/lib/toast'

/** A tradesperson is sent nothing, and would learn of the answer only by opening their link. */
export const tellWorker = (
  ticket: TicketSummary,
  { amount, status }: Pick<Quote, 'amount' | 'status'>,
  note?: string | null
): Promise<void> =>
  shareText(
    `${ticketName(ticket)}: your quote of ${formatRupees(amount)} is ${status}. ${note ?? ''}`.trim()
  )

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

  async function answer(
    send: typeof approve | typeof decline,
    status: 'approved' | 'declined'
  ): Promise<void> {
    await send({ id: ticket.id, quoteId: quote.id }).unwrap()
    const title = `${upperFirst(status)} ${what}`
    if (!ticket.jobState) return toast.success(title)
    const onPress = (): void =>
      void tellWorker(ticket, { ...quote, status }).catch((error) =>
        announceFailure(error, onPress)
      )
    toast.info(title, { action: { label: 'Tell them', onPress } })
  }

  // A revised quote gets new buttons, so that a retry or a press under way never answers it.
  return (
    <ButtonRow key={quote.id}>
      <Button
        needsNetwork
        small={small}
        className="grow"
        variant="outline"
        label="Decline"
        spokenLabel={`Decline ${what}`}
        onPress={onDecline ?? (() => answer(decline, 'declined'))}
      />
      <Button
        needsNetwork
        small={small}
        className="grow"
        label={`Approve ${amount}`}
        spokenLabel={`Approve ${what}`}
        onPress={() => answer(approve, 'approved')}
      />
    </ButtonRow>
  )
}
