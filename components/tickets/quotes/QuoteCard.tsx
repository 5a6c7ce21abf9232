import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge, type BadgeProps } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { PhotoStrip } from '@/components/common/PhotoStrip'
import { ReasonSheet } from '@/components/common/ReasonSheet'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { formatRupees } from '@/contract/money'
import { billAboveQuote, type QuoteStatus } from '@/contract/tickets/quote-rules'
import type { Quote, Ticket } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { useDeclineQuoteMutation } from '@/lib/api/quotes'

import { QuoteAnswer, tellWorker } from './QuoteAnswer'

const BADGES: Record<QuoteStatus, BadgeProps> = {
  pending: { label: 'Waiting', icon: 'hourglass', tone: 'warning' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'success' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'danger' },
  replaced: { label: 'Replaced' },
  withdrawn: { label: 'Not answered' }
}

const REASONS = ['Too high', 'Send a photo', 'Call me first', 'Not needed now']

function Answering({ ticket, quote }: { ticket: Ticket; quote: Quote }): ReactElement {
  const sheet = useDisclosure()
  const [decline] = useDeclineQuoteMutation()
  return (
    <>
      <QuoteAnswer ticket={ticket} quote={quote} onDecline={sheet.open} />
      <ReasonSheet
        {...sheet}
        optional
        title={`Decline ${formatRupees(quote.amount)}`}
        subtitle={`${quote.assigneeName} can send another quote`}
        presets={REASONS}
        draftKey={`quote-decline:${ticket.id}`}
        confirmLabel="Decline quote"
        onConfirm={(note) => decline({ id: ticket.id, quoteId: quote.id, note })}
      />
    </>
  )
}

/** Says so when these costs pass what was approved. */
export function HighBill(bill: Parameters<typeof billAboveQuote>[0]): ReactElement | null {
  const above = billAboveQuote(bill)
  const { approvedAmount } = bill
  if (!above) return null
  return (
    <Callout
      tone="warning"
      title={approvedAmount ? `${formatRupees(above)} above the quote` : 'No quote was approved'}
      message={
        `Bill: ${formatRupees(above + (approvedAmount ?? 0))}` +
        (approvedAmount ? ` · Approved: ${formatRupees(approvedAmount)}` : '')
      }
    />
  )
}

/** The price of the job as it stands. Earlier quotes are on the timeline. */
export function QuoteCard({ ticket }: { ticket: Ticket }): ReactElement | null {
  const me = useMe()
  const { approvedAmount } = ticket
  const quote = ticket.quotes?.at(-1)
  if (!quote || typeof approvedAmount !== 'number' || ticket.status === 'cancelled') return null

  const { status, answer } = quote
  const isMine = quote.assigneeId === me.id
  const answeredBy = answer?.actorId === me.id ? 'You' : answer?.actorName
  return (
    <View role="group" aria-label="Quote" className="gap-3 rounded-2xl border border-line p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="caption">
            {isMine ? 'Your quote' : `Quote from ${quote.assigneeName || 'a deleted account'}`}
          </Text>
          <Text variant="title">{formatRupees(quote.amount)}</Text>
        </View>
        <Badge {...BADGES[status]} className="self-center" />
      </View>
      {!!quote.note && <Text selectable>{quote.note}</Text>}
      <PhotoStrip photos={quote.photos} label="Quote photo" size={72} />
      {!!answer?.note && <IconLine icon="chatbubble" text={`${answeredBy}: ${answer.note}`} />}
      {answer && !answer.actorId && !isMine && (
        <IconLine icon="flash" text="Within the limit, so approved automatically" />
      )}
      {status !== 'approved' && approvedAmount > 0 && (
        <IconLine
          icon="checkmark-circle"
          tone="success"
          text={`Approved before: ${formatRupees(approvedAmount)}`}
        />
      )}
      <HighBill {...ticket} />
      {quote.canAnswer && <Answering key={quote.id} ticket={ticket} quote={quote} />}
      {!!answer?.actorId && !!ticket.jobState && !isMine && isOpen(ticket.status) && (
        <Button
          small
          variant="soft"
          icon="share-outline"
          label={`Tell ${quote.assigneeName}`}
          onPress={() => tellWorker(ticket, quote, answer.note)}
        />
      )}
      {status === 'pending' && !quote.canAnswer && ticket.side === 'team' && (
        <IconLine icon="lock-closed" text="The owner answers this one" />
      )}
    </View>
  )
}
