import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { QuoteAnswer } from '@/components/tickets/quotes/QuoteAnswer'
import { placeLabel, ticketLink } from '@/contract/tickets/wording'
import { SECTION_ROWS, type Section, type WaitingQuote } from '@/contract/today'
import { openLink } from '@/lib/navigation'
import { inboxLink } from '@/lib/tickets/inboxLink'

import { TodayRow } from './TodayRow'
import { TodaySection } from './TodaySection'

function QuoteRow({ quote }: { quote: WaitingQuote }): ReactElement {
  const { ticket, note } = quote
  return (
    <View>
      <TodayRow
        title={ticket.title ?? ticket.description}
        detail={placeLabel(ticket.propertyTitle, ticket.room)}
        remark={{ text: note ? `${ticket.assigneeName}: ${note}` : `From ${ticket.assigneeName}` }}
        link={ticketLink(ticket.id)}
        action={null}
      />
      <View className="px-3 pb-3">
        <QuoteAnswer small ticket={ticket} quote={quote} />
      </View>
    </View>
  )
}

export function QuotesSection({ items, count }: Section<WaitingQuote>): ReactElement {
  const [showsAll, setShowsAll] = useState(false)
  return (
    <TodaySection
      title="Quotes to approve"
      icon="pricetag"
      tone="warning"
      count={count}
      onSeeAll={() => (showsAll ? openLink(inboxLink({ view: 'open' })) : setShowsAll(true))}>
      {items.slice(0, showsAll ? undefined : SECTION_ROWS).map((quote) => (
        <QuoteRow key={quote.id} quote={quote} />
      ))}
    </TodaySection>
  )
}
