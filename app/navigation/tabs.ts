import type { Position } from '@/contract/rights'

import { profilePane } from '../areas/account'
import { ownerBookingsPane, staysPane } from '../areas/bookings'
import { chatsPane } from '../areas/chat'
import { explorePane, ownListingsPane } from '../areas/listings'
import { tasksPane, tenantTicketsPane, ticketInboxPane } from '../areas/tickets'
import { todayPane } from '../areas/today'
import type { Pane } from '../areas/types'
import { myVisitsPane, visitRequestsPane } from '../areas/visits'

export interface Segment extends Pane {
  /** Its part of the path. */
  name: string
  label: string
}

export interface Tab {
  label: string
  icon:
    | 'search'
    | 'calendar'
    | 'chatbubbles'
    | 'construct'
    | 'person'
    | 'stats-chart'
    | 'today'
    | 'business'
    | 'file-tray-full'
  /** With several segments, each one's name follows this. */
  path: string
  panes: [Pane] | [Segment, ...Segment[], Segment]
}

const chats: Tab = { label: 'Chats', icon: 'chatbubbles', path: '/chats', panes: [chatsPane] }
const profile: Tab = { label: 'Profile', icon: 'person', path: '/profile', panes: [profilePane] }

const tasks: Tab = { label: 'My Tasks', icon: 'construct', path: '/tasks', panes: [tasksPane] }

const requests = (...between: Segment[]): Tab => ({
  label: 'Requests',
  icon: 'file-tray-full',
  path: '/requests/',
  panes: [
    { name: 'visits', label: 'Visits', ...visitRequestsPane },
    ...between,
    { name: 'maintenance', label: 'Maintenance', ...ticketInboxPane }
  ]
})

export const tabsByPosition: Record<Position, Tab[]> = {
  tenant: [
    { label: 'Explore', icon: 'search', path: '/explore', panes: [explorePane] },
    {
      label: 'Bookings',
      icon: 'calendar',
      path: '/',
      panes: [
        { name: 'bookings', label: 'Stays', ...staysPane },
        { name: 'my-visits', label: 'Visits', ...myVisitsPane }
      ]
    },
    chats,
    { label: 'Maintenance', icon: 'construct', path: '/maintenance', panes: [tenantTicketsPane] },
    profile
  ],
  owner: [
    { label: 'Dashboard', icon: 'stats-chart', path: '/dashboard', panes: [todayPane] },
    { label: 'Properties', icon: 'business', path: '/properties', panes: [ownListingsPane] },
    requests({ name: 'bookings', label: 'Bookings', ...ownerBookingsPane }),
    chats,
    profile
  ],
  manager: [
    { label: 'Today', icon: 'today', path: '/today', panes: [todayPane] },
    requests(),
    tasks,
    profile
  ],
  staff: [tasks, profile]
}

export const segmentsOf = ({ panes }: Tab): Segment[] =>
  panes.length > 1 ? (panes as Segment[]) : []

/** A tab's panes never change, so their hooks always run in the same order. */
export const usePaneCounts = ({ panes }: Tab): number[] =>
  panes.map((pane) => pane.useCount?.() ?? 0)
