import { formatPhone } from '@/contract/contacts'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import type { Ticket, TicketContact } from '@/contract/tickets/records'
import { URGENCY_LABELS } from '@/contract/tickets/terms'
import { placeLabel } from '@/contract/tickets/wording'
import { formatDayAndTime } from '@/contract/time'
import { readTyped } from '@/contract/typed'

import { complaintOf, entryPhrase } from './phrases'

// Tenants often leave their number in the description: "call me on 98450 12345".
const PHONE_NUMBER = /\+?\d(?:[\s().-]{0,4}\d){9,}/g

/** Words that hold a number, in any script, are given as they read. Others stay as written. */
function withoutPhones(words: string): string {
  const read = readTyped(words)
  const cleaned = read.replace(PHONE_NUMBER, '[number removed]')
  return cleaned === read ? words : cleaned
}

/** Plain text for a tradesperson without the app. It takes no notes, costs or tenant's details. */
export function jobCardOf(ticket: Ticket, sender: Omit<TicketContact, 'id'>): string {
  const { number, category, urgency, title, description, place, repairAt, dueAt } = ticket
  const entry = entryPhrase(ticket)
  const complaint = complaintOf(ticket)
  const paragraphs = [
    [
      `Job #${number}: ${CATEGORY_LABELS[category]} (${URGENCY_LABELS[urgency].toLowerCase()})`,
      title !== description && title,
      withoutPhones(description),
      complaint && `Not fixed last time: ${withoutPhones(complaint)}`
    ],
    [
      placeLabel(ticket.propertyTitle, ticket.room && withoutPhones(ticket.room)),
      place.address,
      `https://www.google.com/maps/search/?api=1&query=${place.lat},${place.lng}`
    ],
    [
      repairAt ? `Come at: ${formatDayAndTime(repairAt)}` : `Due: ${formatDayAndTime(dueAt)}`,
      entry && `Entry: ${entry}`,
      sender.phone && `Contact: ${sender.name}, ${formatPhone(sender.phone)}`
    ]
  ]
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n')
}
