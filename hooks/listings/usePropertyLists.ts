import { useBookingsInfiniteQuery } from '@/lib/api/bookings'
import { useTicketsInfiniteQuery } from '@/lib/api/tickets'
import { useVisitsInfiniteQuery } from '@/lib/api/visits'

// A property's page and the whole lists behind it share these answers.

export const useResidentsAt = (propertyId: string) =>
  useBookingsInfiniteQuery({ period: 'active', propertyId })

export const useUpcomingBookingsAt = (propertyId: string) =>
  useBookingsInfiniteQuery({ period: 'upcoming', propertyId })

export const useOpenTicketsAt = (propertyId: string) =>
  useTicketsInfiniteQuery({ status: 'open', propertyId })

export const useUpcomingVisitsAt = (propertyId: string) =>
  useVisitsInfiniteQuery({ view: 'upcoming', propertyId })
