import { useBookingsInfiniteQuery } from '@/lib/api/bookings'
import { useResidentsInfiniteQuery } from '@/lib/api/residents'
import { useTicketsInfiniteQuery } from '@/lib/api/tickets'
import { useVisitsInfiniteQuery } from '@/lib/api/visits'
import { wholeList } from '@/lib/residents/kept'

// A property's page and the whole lists behind it share these answers.

export const useResidentsAt = (propertyId: string) =>
  useResidentsInfiniteQuery(wholeList(propertyId))

export const useUpcomingBookingsAt = (propertyId: string) =>
  useBookingsInfiniteQuery({ period: 'upcoming', propertyId })

export const useOpenTicketsAt = (propertyId: string) =>
  useTicketsInfiniteQuery({ status: 'open', propertyId })

export const useUpcomingVisitsAt = (propertyId: string) =>
  useVisitsInfiniteQuery({ view: 'upcoming', propertyId })
