import ICAL from 'ical.js'

import type { Point } from '@/contract/geo'
import { PRODUCT_NAME } from '@/contract/product'
import { SECOND } from '@/contract/time'

// The library leaves out of its count the space that starts a folded line, and the limit is 75.
ICAL.foldLength = 74

interface CalendarEntry {
  uid: string
  sequence: number
  stamp: Date
  start: Date
  end: Date
  isCancelled: boolean
  summary: string
  description: string
  place?: Point & { address: string }
  url?: string
  /** Milliseconds before the start. */
  alarmLead: number
}

/** RFC 5545's TEXT holds no control character but a tab and an escaped line break. */
const asText = (typed: string): string =>
  typed.replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n').replace(/[^\P{Cc}\t\n]/gu, '')

const inUtc = (instant: Date): ICAL.Time => ICAL.Time.fromJSDate(instant, true)

function component(
  name: string,
  properties: Record<string, string | number | object>,
  ...children: ICAL.Component[]
): ICAL.Component {
  const made = new ICAL.Component(name)
  for (const [key, value] of Object.entries(properties)) {
    made.addPropertyWithValue(key, typeof value === 'string' ? asText(value) : value)
  }
  for (const child of children) made.addSubcomponent(child)
  return made
}

export function icsFile(entry: CalendarEntry): string {
  const { uid, sequence, summary, description, place, url, isCancelled } = entry
  const alarm = component('valarm', {
    action: 'DISPLAY',
    trigger: ICAL.Duration.fromSeconds(-entry.alarmLead / SECOND),
    description: summary
  })
  const event = component(
    'vevent',
    {
      uid,
      sequence,
      dtstamp: inUtc(entry.stamp),
      dtstart: inUtc(entry.start),
      dtend: inUtc(entry.end),
      status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
      summary,
      description,
      ...(place && { location: place.address, geo: [place.lat, place.lng] }),
      ...(url && { url })
    },
    ...(isCancelled ? [] : [alarm])
  )
  const header = { version: '2.0', prodid: `-//${PRODUCT_NAME}//Visits//EN`, method: 'PUBLISH' }
  return `${component('vcalendar', header, event).toString()}\r\n`
}
