import type { ReactElement } from 'react'
import { View } from 'react-native'

import { QuoteAnswer } from '@/components/tickets/quotes/QuoteAnswer'
import { placeLabel, ticketLink } from '@/contract/tickets/wording'
import type { WaitingQuote } from '@/contract/today'

import { TodayRow } from './TodayRow'

export function QuoteRow({ quote }: { quote: WaitingQuote }): ReactElement {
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
