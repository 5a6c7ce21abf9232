import { z } from 'zod'

import { formatDayAndTime, formatTime } from '@/contract/time'
import {
  endingNames,
  endings,
  listTimes,
  reminderText,
  visitPath,
  visitReviewPath,
  visitRoles,
  withdrawalCauses,
  withdrawalReasons,
  type ReminderKind
} from '@/contract/visits'

import type { Alert } from './alerts'
import { noticeKind, storedTime, type InAppWords, type NoticeKind } from './notice'

const INBOX = '/requests/visits'
const NEAREST = 'Tap to see the nearest free times.'

const name = z.string()
const times = z.array(storedTime)
const isVideo = z.boolean().optional()

/** The listing's title, and the visit's time. */
const visit = z.object({ title: z.string(), slotStart: storedTime })

const what = ({ title, slotStart }: z.output<typeof visit>): string =>
  `${title}, ${formatDayAndTime(slotStart)}`

const sentences = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' ')

/** A notice that opens its visit. */
const aboutVisit = <Schema extends z.ZodType>(
  values: Schema,
  words: (values: z.output<Schema>) => Omit<InAppWords, 'link'>,
  alert?: (values: z.output<Schema>) => Alert | null
): NoticeKind<Schema> =>
  noticeKind({
    category: 'visits',
    values,
    inApp: (stored, id) => ({ ...words(stored), link: visitPath(id) }),
    alert
  })

const request = (asksFor: string, asksForCall: string) =>
  aboutVisit(
    visit.extend({ tenantName: name, choices: times, isVideo }),
    ({ tenantName, title, choices, isVideo }) => ({
      title: `${tenantName} asks ${isVideo ? asksForCall : asksFor}`,
      body: `${title}, ${listTimes(choices)}`
    }),
    ({ slotStart }) => ({ kind: 'visit_requested', at: slotStart })
  )

const agreed = visit.extend({ isMove: z.boolean(), isVideo })

const agreedAlert = ({ isMove, slotStart }: z.output<typeof agreed>): Alert => ({
  kind: isMove ? 'visit_moved' : 'visit_confirmed',
  at: slotStart
})

const REMINDER_ALERTS = { check: 'visit_still_coming', hour: 'visit_reminder' } as const

const reminder = (kind: ReminderKind) =>
  aboutVisit(
    visit.extend({ side: z.enum(visitRoles), name, isVideo, groupSize: z.number().optional() }),
    (values) => reminderText(kind, values.side, { ...values, start: values.slotStart }),
    ({ slotStart }) => (kind === 'day' ? null : { kind: REMINDER_ALERTS[kind], at: slotStart })
  )

const signal = (is: string) =>
  aboutVisit(visit.extend({ name }), ({ name, title, slotStart }) => ({
    title: `${name} is ${is}`,
    body: `${title}, ${formatTime(slotStart)}`
  }))

const ended = visit.extend({
  ending: z.enum(endingNames),
  reason: z.string().nullable(),
  wasConfirmed: z.boolean(),
  /** The confirmed time that the request would have moved. */
  standsAt: storedTime.nullable()
})

const endedBody = (values: z.output<typeof ended>, ...rest: (string | false | null)[]): string =>
  sentences(
    `${what(values)}.`,
    values.standsAt && `The visit on ${formatDayAndTime(values.standsAt)} is still on.`,
    ...rest
  )

const quoted = (reason: string | null): string | null => reason && `“${reason}”`

const endedForTenant = ended.extend({
  otherTimes: times,
  mayAskAgain: z.boolean(),
  /** Null when the owner, or no one, ended it. */
  managerName: name.nullable()
})

function endingToTenant(values: z.output<typeof endedForTenant>): Omit<InAppWords, 'link'> {
  const { ending, reason, otherTimes, standsAt, wasConfirmed, managerName } = values
  const wayOn = values.mayAskAgain && NEAREST
  const offer = otherTimes.length ? `Offered instead: ${listTimes(otherTimes)}.` : wayOn
  const words = (title: string, ...rest: (string | false | null)[]): Omit<InAppWords, 'link'> => ({
    kind: `visit.${ending === 'expired' ? ending : endings[ending].status}`,
    title,
    body: endedBody(values, ...rest)
  })

  switch (ending) {
    case 'declined':
      return words(standsAt ? 'New time declined' : 'Visit declined', quoted(reason), offer)
    case 'slot_lost':
      return words('That time is no longer free', reason, offer)
    case 'expired':
      return words('Your request was not answered in time', wayOn)
    case 'tenant_busy':
      return words('A request clashed with your confirmed visit', wayOn)
    default: {
      const title = `${wasConfirmed ? 'Visit' : 'Request'} cancelled by ${managerName ?? 'the owner'}`
      return words(title, quoted(reason), offer)
    }
  }
}

const counted = (count: number, one: string, many: string): string =>
  count === 1 ? one : many.replace('#', String(count))

export const visitNotices = {
  'visit.requested': request('for a visit', 'for a video call'),
  'visit.reschedule_requested': request('to move a visit', 'for a video call at a new time'),
  'visit.unanswered': aboutVisit(visit.extend({ tenantName: name }), (values) => ({
    title: `${values.tenantName} is waiting for your answer`,
    body: what(values)
  })),

  'visit.confirmed': aboutVisit(
    agreed,
    (values) => ({
      title: `${values.isVideo ? 'Video call' : 'Visit'} confirmed`,
      body: what(values)
    }),
    agreedAlert
  ),
  'visit.visitor_coming': aboutVisit(
    agreed.extend({
      tenantName: name,
      how: z.union([z.enum(['automatically', 'offer_taken']), z.object({ confirmedBy: name })])
    }),
    ({ how, ...values }) => ({
      kind: 'visit.confirmed',
      title: `${values.tenantName} ${values.isVideo ? 'expects your video call' : 'is coming for a visit'}`,
      body: sentences(
        `${what(values)}.`,
        how === 'automatically' && 'Confirmed automatically.',
        how === 'offer_taken' && 'They took a time that you offered.',
        typeof how === 'object' && `Confirmed by ${how.confirmedBy}.`
      )
    }),
    agreedAlert
  ),
  'visit.time_lost': aboutVisit(
    z.object({ title: z.string(), lost: times, choices: times }),
    ({ title, lost, choices }) => ({
      title: `${listTimes(lost)} is no longer free`,
      body: `Your request for ${title} still stands for ${listTimes(choices)}.`
    })
  ),
  'visit.time_freed': aboutVisit(
    visit,
    ({ title, slotStart }) => ({
      title: `${formatDayAndTime(slotStart)} is free again`,
      body: `You asked to see ${title} then. Tap to ask again.`
    }),
    ({ slotStart }) => ({ kind: 'visit_time_freed', at: slotStart })
  ),
  'visit.offer_withdrawn': aboutVisit(
    z.object({ title: z.string(), lost: times, otherTimes: times, stands: z.boolean().optional() }),
    ({ title, lost, otherTimes, stands }) => ({
      title: `${listTimes(lost)} is no longer on offer`,
      body: sentences(
        `${title}.`,
        stands && 'Your visit is still on.',
        otherTimes.length ? `You can still take ${listTimes(otherTimes)}.` : !stands && NEAREST
      )
    })
  ),
  'visit.time_proposed': aboutVisit(
    visit.extend({ name, otherTimes: times, reason: z.string().nullable() }),
    ({ name, title, slotStart, otherTimes, reason }) => ({
      title: `${name} proposes a new time`,
      body: sentences(
        `${title}, ${listTimes(otherTimes)}.`,
        quoted(reason),
        `${formatDayAndTime(slotStart)} stands until you accept.`
      )
    }),
    ({ slotStart }) => ({ kind: 'visit_proposed', at: slotStart })
  ),
  'visit.time_kept': aboutVisit(visit.extend({ tenantName: name }), (values) => ({
    title: `${values.tenantName} is keeping the confirmed time`,
    body: what(values)
  })),

  'visit.fell_through': aboutVisit(endedForTenant, endingToTenant, ({ ending, slotStart }) => {
    if (ending === 'owner_cancelled') return { kind: 'visit_cancelled', at: slotStart }
    return endings[ending].status === 'declined' ? { kind: 'visit_declined', at: slotStart } : null
  }),
  /** To the team. A request that is taken back leaves them nothing to do, so it sends no text. */
  'visit.cancelled': aboutVisit(
    ended.extend({ name }),
    (values) =>
      values.ending === 'tenant_busy'
        ? { title: `${values.name} is no longer free`, body: endedBody(values) }
        : {
            title: `${values.name} cancelled a ${values.wasConfirmed ? 'visit' : 'request'}`,
            body: endedBody(values, quoted(values.reason))
          },
    ({ wasConfirmed, slotStart }) =>
      wasConfirmed ? { kind: 'visit_cancelled', at: slotStart } : null
  ),
  /** It names no one, since the cause may be that their account was deleted. */
  'visit.withdrawn': aboutVisit(
    visit.extend({ title: z.string().nullable(), cause: z.enum(withdrawalCauses) }),
    ({ title, slotStart, cause }) => ({
      kind: 'visit.cancelled',
      title: 'Visit cancelled',
      body: `${title ? what({ title, slotStart }) : formatDayAndTime(slotStart)}. ${withdrawalReasons[cause]}`
    }),
    ({ slotStart }) => ({ kind: 'visit_cancelled', at: slotStart })
  ),

  'visit.host_changed': aboutVisit(visit.extend({ hostName: name }), (values) => ({
    title: `${values.hostName} will show you round`,
    body: what(values)
  })),
  'visit.handed_to_you': aboutVisit(
    visit.extend({ name, tenantName: name, isConfirmed: z.boolean() }),
    (values) => ({
      title: `${values.name} handed you a ${values.isConfirmed ? 'visit' : 'request'}`,
      body: `${values.tenantName}, ${what(values)}`
    }),
    ({ isConfirmed, slotStart }) =>
      isConfirmed ? { kind: 'visit_confirmed', at: slotStart } : null
  ),
  'visit.handed_over': aboutVisit(
    visit.extend({ hostName: name }),
    (values) => ({
      title: `${values.hostName} is showing this visit now`,
      body: `${what(values)}. You do not need to be there.`
    }),
    ({ slotStart }) => ({ kind: 'visit_handed_over', at: slotStart })
  ),
  /** It does not name the host, who may have deleted their account. */
  'visit.host_left': noticeKind({
    category: 'visits',
    values: z.object({ count: z.number(), collisions: z.number() }),
    inApp: ({ count, collisions }) => ({
      title: counted(count, 'A visit is now yours to show', '# visits are now yours to show'),
      body: sentences(
        'The host no longer manages that property.',
        collisions > 0 &&
          `${counted(collisions, 'One clashes', '# clash')} with your other visits or your hours. Nothing has been cancelled.`
      ),
      link: collisions ? '/availability' : INBOX
    })
  }),

  'visit.reminder_day': reminder('day'),
  'visit.reminder_check': reminder('check'),
  'visit.reminder_hour': reminder('hour'),
  'visit.on_my_way': signal('on the way'),
  'visit.running_late': signal('running late'),
  'visit.address_changed': aboutVisit(visit.extend({ address: z.string() }), (values) => ({
    title: 'The address or map pin of your visit has changed',
    body: `${what(values)}. Go to ${values.address}.`
  })),
  /** It does not quote them: they can hold a gate code, which only a confirmed visitor may read. */
  'visit.instructions_changed': aboutVisit(visit.extend({ areGone: z.boolean() }), (values) => ({
    title: 'The meeting instructions have changed',
    body: `${what(values)}. ${values.areGone ? 'The earlier ones no longer apply.' : 'Tap to read them.'}`
  })),

  'visit.done': aboutVisit(z.object({ title: z.string() }), ({ title }) => ({
    title: 'How was your visit?',
    body: `Say what you thought of ${title}.`
  })),
  /** Without `absentName`, it goes to the one who was missed. */
  'visit.no_show': aboutVisit(visit.extend({ name, absentName: name.optional() }), (values) => ({
    title: `${values.name} says ${values.absentName ?? 'you'} did not come`,
    body: what(values)
  })),
  'visit.no_show_retracted': aboutVisit(visit.extend({ name }), (values) => ({
    title: `${values.name} took back the no-show`,
    body: what(values)
  })),
  'visit.feedback': aboutVisit(
    z.object({
      title: z.string(),
      tenantName: name,
      interested: z.boolean(),
      reason: z.string().nullable()
    }),
    ({ title, tenantName, interested, reason }) => ({
      title: `${tenantName} is ${interested ? 'interested' : 'not interested'}`,
      body: reason ? `${title}: ${reason}` : title
    })
  ),

  'visit.requests_declined': noticeKind({
    category: 'visits',
    values: z.object({ count: z.number() }),
    inApp: ({ count }) => ({
      title: counted(count, 'A waiting request was declined', '# waiting requests were declined'),
      body: `After your change, ${counted(count, 'it', 'they')} could not be confirmed. We have told whoever asked.`,
      link: INBOX
    })
  }),
  'visit.review': noticeKind({
    category: 'visits',
    values: z.object({ title: z.string(), count: z.number() }),
    inApp: ({ title, count }, propertyId) => ({
      title: `Keep or cancel ${counted(count, 'a confirmed visit', '# confirmed visits')}`,
      body: `${title} has been booked.`,
      link: visitReviewPath(propertyId)
    })
  })
}
