import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Icon } from '@/components/common/Icon'
import { PhotoStrip } from '@/components/common/PhotoStrip'
import { ReasonSheet } from '@/components/common/ReasonSheet'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { colors, tones } from '@/constants/theme'
import { formatRupees } from '@/contract/money'
import { billAboveQuote, type QuoteStatus } from '@/contract/tickets/quote-rules'
import type { Quote, Ticket } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { useDeclineQuoteMutation } from '@/lib/api/quotes'

import type { Look } from '../looks'
import { QuoteAnswer, tellWorker } from './QuoteAnswer'

const LOOKS: Record<QuoteStatus, Look & { label: string }> = {
  pending: { label: 'Waiting', icon: 'hourglass', tone: 'warning' },
  approved: { label: 'Approved', icon: 'thumbs-up', tone: 'success' },
  declined: { label: 'Declined', icon: 'thumbs-down', tone: 'danger' },
  replaced: { label: 'Replaced', icon: 'swap-horizontal', tone: 'neutral' },
  withdrawn: { label: 'Not answered', icon: 'remove-circle', tone: 'neutral' }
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

/** For its worker, the answer is a picture and a colour before it is a word. */
function OwnPrice({ quote: { amount, status, answer } }: { quote: Quote }): ReactElement {
  const { icon, tone, label } = LOOKS[status]
  return (
    <View
      className="flex-row items-center gap-3 rounded-2xl p-3"
      style={{ backgroundColor: colors[tones[tone].ground] }}>
      <Icon name={icon} size={32} color={tones[tone].text} />
      <View className="flex-1">
        <Text variant="title">{formatRupees(amount)}</Text>
        <Text variant="strong" tone={tone}>
          Your quote: {label}
        </Text>
        {!!answer?.note && <Text selectable>{answer.note}</Text>}
      </View>
    </View>
  )
}

const TheirPrice = ({
  quote: { amount, status, assigneeName }
}: {
  quote: Quote
}): ReactElement => (
  <View className="flex-row flex-wrap items-center justify-between gap-2">
    <View className="shrink">
      <Text variant="caption">Quote from {assigneeName || 'a deleted account'}</Text>
      <Text variant="title">{formatRupees(amount)}</Text>
    </View>
    <Badge {...LOOKS[status]} className="self-center" />
  </View>
)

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
    <View
      role="group"
      aria-label="Quote"
      className={isMine ? 'gap-2' : 'gap-3 rounded-2xl border border-line p-3'}>
      {isMine ? <OwnPrice quote={quote} /> : <TheirPrice quote={quote} />}
      {!!quote.note && <Text selectable>{quote.note}</Text>}
      <PhotoStrip photos={quote.photos} label="Quote photo" size={72} />
      {!!answer?.note && !isMine && (
        <IconLine icon="chatbubble" text={`${answeredBy}: ${answer.note}`} />
      )}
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
