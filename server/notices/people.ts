import { z } from 'zod'

import { formatDay } from '@/contract/time'

import { noticeKind, type Subject } from './notice'

export const teamSubject = (ownerId: string, namedId?: string): Subject => ({
  type: 'team',
  id: ownerId,
  names: [namedId]
})

const TITLES_NAMED = 2

/** The first few titles, and how many properties there are in all. */
const managedPlaces = z.union([
  z.literal('all'),
  z.object({ titles: z.array(z.string()), count: z.number() })
])

export const toManagedPlaces = (titles: string[]): z.output<typeof managedPlaces> => ({
  titles: titles.slice(0, TITLES_NAMED),
  count: titles.length
})

function describePlaces(places: z.output<typeof managedPlaces>): string {
  if (places === 'all') return 'all their properties'
  const more = places.count - places.titles.length
  return more ? `${places.titles.join(', ')} and ${more} more` : places.titles.join(' and ')
}

export const peopleNotices = {
  'invitation.staff': noticeKind({
    category: 'account',
    values: z.object({ ownerName: z.string() }),
    inApp: ({ ownerName }) => ({
      title: 'Invitation to join a team',
      body: `${ownerName} invited you to join their staff.`,
      link: '/invitations'
    })
  }),
  'invitation.resident': noticeKind({
    category: 'account',
    values: z.object({ ownerName: z.string(), propertyTitle: z.string() }),
    inApp: ({ ownerName, propertyTitle }) => ({
      title: 'Confirm where you live',
      body: `${ownerName} added you as a resident of ${propertyTitle}.`,
      link: '/invitations'
    })
  }),
  'invitation.declined': noticeKind({
    category: 'account',
    values: z.object({ name: z.string(), propertyTitle: z.string().nullable() }),
    inApp: ({ name, propertyTitle }) => ({
      title: 'Invitation declined',
      body: `${name} declined to join ${propertyTitle ?? 'your staff'}.`,
      link: propertyTitle ? '/requests/bookings' : '/staff'
    })
  }),

  'staff.joined': noticeKind({
    category: 'account',
    values: z.object({ name: z.string() }),
    inApp: ({ name }) => ({
      title: 'New staff member',
      body: `${name} joined your staff, and can now be given tickets.`,
      link: '/staff'
    })
  }),
  'staff.left': noticeKind({
    category: 'account',
    values: z.object({}),
    inApp: () => ({
      title: 'A staff member has left',
      body: 'They deleted their account. Their open tickets are now with you.',
      link: '/staff'
    })
  }),
  'staff.removed': noticeKind({
    category: 'account',
    values: z.object({ ownerName: z.string() }),
    inApp: ({ ownerName }) => ({
      title: 'You have left the team',
      body: `${ownerName} removed you from their staff. Pick a role to carry on.`,
      link: '/invitations'
    })
  }),
  'staff.team_closed': noticeKind({
    category: 'account',
    values: z.object({}),
    inApp: () => ({
      kind: 'staff.removed',
      title: 'Your team has closed',
      body: 'The owner deleted their account. Pick a role to carry on.',
      link: '/invitations'
    })
  }),

  'manager.appointed': noticeKind({
    category: 'account',
    values: z.object({ ownerName: z.string(), places: managedPlaces, wasManager: z.boolean() }),
    inApp: ({ ownerName, places, wasManager }) => ({
      title: wasManager ? 'Your properties have changed' : 'You are now a manager',
      body: `You handle tickets and visits for ${ownerName} at ${describePlaces(places)}.`,
      link: '/requests/maintenance'
    })
  }),
  'manager.ended': noticeKind({
    category: 'account',
    values: z.object({ ownerName: z.string() }),
    inApp: ({ ownerName }) => ({
      title: 'You are no longer a manager',
      body: `You are still on ${ownerName}’s staff, and see the tickets that are given to you.`,
      link: '/tasks'
    })
  }),

  'resident.joined': noticeKind({
    category: 'account',
    values: z.object({ name: z.string(), propertyTitle: z.string() }),
    inApp: ({ name, propertyTitle }, bookingId) => ({
      title: 'Resident confirmed',
      body: `${name} confirmed their stay at ${propertyTitle}.`,
      link: `/bookings/${bookingId}`
    })
  }),
  'resident.unlinked': noticeKind({
    category: 'account',
    values: z.object({ name: z.string(), place: z.string(), hadJoined: z.boolean() }),
    inApp: ({ name, place, hadJoined }, residentId) => ({
      kind: hadJoined ? 'resident.unlinked' : 'invitation.declined',
      title: 'Check a resident’s number',
      body: `The person on ${name}’s number says that they don’t live at ${place}. Correct the number, or end the stay.`,
      link: `/residents/${residentId}`
    })
  }),
  'resident.ended': noticeKind({
    category: 'bookings',
    values: z.object({ isOver: z.boolean(), endDate: z.string().nullable() }),
    inApp: ({ isOver, endDate }, bookingId) => ({
      title: isOver
        ? 'Your stay has ended'
        : endDate
          ? 'Your stay has a new last day'
          : 'Your stay goes on',
      body: isOver
        ? 'The owner ended your stay. Tickets that you raised stay open.'
        : endDate
          ? `The owner set your last day to ${formatDay(endDate)}.`
          : 'The owner extended your stay, with no last day.',
      link: `/bookings/${bookingId}`
    })
  })
}
