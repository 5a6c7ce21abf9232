import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { getIncome, getOccupancy } from '@/contract/bookings/income'
import { countTickets, listEmergencies } from '@/contract/tickets/endpoints'
import { getToday } from '@/contract/today'
import { confirmVisit, getAgenda } from '@/contract/visits/endpoints'
import { openedLinks, renderScreen, server, setNetwork } from '@/lib/testing'
import { ticketWith } from '@/lib/testing/tickets'
import { haveToday, section } from '@/lib/testing/today'
import {
  at,
  atTenOnWednesday,
  farAppointment,
  haveAppointments,
  teamVisitWith
} from '@/lib/testing/visits'

import DashboardScreen from './DashboardScreen'

atTenOnWednesday()
beforeEach(() => void server.on(listEmergencies, { items: [], nextCursor: null }))

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const headings = () => screen.getAllByRole('heading').map(({ props }) => props.children)
const request = (start, fields) =>
  teamVisitWith({ status: 'pending', choices: [{ start, rivals: 0 }], ...fields })
const ticket = (number, fields) =>
  ticketWith({ id: `ticket-${number}`, number, side: 'team', dueAt: at('10:00'), ...fields })

function haveFigures() {
  const items = [
    { month: '2027-03', amount: 4_500_000, deposits: 3_000_000, refunded: 0 },
    { month: '2027-04', amount: -4_500_000, deposits: -3_000_000, refunded: 4_500_000 }
  ]
  const byStatus = { submitted: 4, assigned: 0, in_progress: 0, completed: 0, cancelled: 0 }
  server.on(getIncome, { items, nextCursor: null })
  server.on(getOccupancy, { beds: { occupied: 7, total: 10 }, homes: { occupied: 0, total: 0 } })
  server.on(countTickets, { ...byStatus, open: 4, overdue: 1 })
}

/** No figure is on offer, so asking for one fails the test. */
async function openAsManager(fields) {
  haveToday({ firstSteps: null, ...fields })
  await renderScreen(<DashboardScreen />, { as: { role: 'staff', manages: 'all' } })
}

it('shows the owner’s figures, and each opens its list', async () => {
  haveToday()
  haveFigures()
  server.on(getAgenda, { appointments: [], waitingCount: 2 })
  await renderScreen(<DashboardScreen />, { as: 'owner' })

  expect(await screen.findByRole('radio', { name: 'April 2027: −₹45,000' })).toBeChecked()
  await userEvent.press(screen.getByRole('radio', { name: 'March 2027: ₹45,000' }))
  expect(screen.getByText('Rent ₹15,000 · Deposits ₹30,000')).toBeOnTheScreen()

  const links = {
    'Payments in March': '/income/2027-03',
    'Occupancy: 7 of 10 PG beds': '/requests/bookings?period=active',
    'Pending visits: 2': '/requests/visits',
    'Open tickets: 4, 1 overdue': '/requests/maintenance?view=open'
  }
  for (const name of Object.keys(links)) await press(name)
  expect(openedLinks()).toEqual(Object.values(links))
})

it('puts the most pressing first, each with its own action', async () => {
  const withRavi = { status: 'assigned', assigneeId: 'staff-2', assigneeName: 'Ravi Kumar' }
  const unseen = { urgency: 'emergency', unacknowledgedSince: at('09:55', 0) }
  const counterpart = { name: 'Bilal Khan', phone: '+919000000009' }
  await openAsManager({
    emergencies: section(ticket(1, unseen), ticket(5, { ...unseen, ...withRavi })),
    visitsToAnswer: section(request(at('10:00'))),
    ticketsToAssign: { items: [ticket(2)], count: 100 },
    overdue: section(ticket(3, { ...withRavi, dueAt: at('08:00', 0) })),
    schedule: section(
      { at: at('11:00', 0), repair: ticket(4, withRavi) },
      { at: at('12:00', 0), visit: teamVisitWith({ slotStart: at('12:00', 0), counterpart }) }
    )
  })
  expect(await screen.findByText('Overdue by 2 h · With Ravi')).toBeOnTheScreen()
  expect(headings()).toEqual([
    'Today',
    'Emergencies',
    'Visits to answer',
    'Tickets to assign',
    'Overdue',
    'Today’s visits and repairs'
  ])
  for (const name of [
    'Assign #1',
    'I’m on it, #5',
    'Assign #2',
    'Reassign #3',
    'Mark started #4',
    'Call Bilal Khan'
  ])
    expect(screen.getByRole('button', { name })).toBeEnabled()

  await press('Tickets to assign: see all 99+')
  expect(openedLinks()).toEqual(['/requests/maintenance?view=submitted'])
})

it('confirms a first choice in one tap, and opens a request whose time is taken', async () => {
  haveAppointments(farAppointment(at('16:00')))
  server.on(confirmVisit, () => {
    haveToday({ firstSteps: null })
    return teamVisitWith()
  })
  await openAsManager({
    visitsToAnswer: section(request(at('10:00')), request(at('16:00'), { id: 'visit-2' }))
  })
  await press('Answer: Meera Pillai')
  expect(openedLinks()).toEqual(['/visits/visit-2'])
  await press('Confirm Meera Pillai, Tomorrow, 10:00 am')
  expect(
    await screen.findByText('Nothing to answer or assign, and nothing overdue.')
  ).toBeOnTheScreen()
  expect(server.callsTo(confirmVisit)).toEqual([
    { id: 'visit-1', slotStart: at('10:00'), turnAwayAtMost: 0 }
  ])
})

it('says who has seen an emergency, and does not offer to reassign work that is waiting', async () => {
  const waiting = { assigneeId: 'staff-2', assigneeName: 'Ravi Kumar', waitingOn: 'owner' }
  await openAsManager({
    emergencies: section(ticket(1, { urgency: 'emergency', acknowledgedByName: 'Lata Rao' })),
    overdue: section(ticket(2, { ...waiting, status: 'assigned', dueAt: at('08:00', 0) }))
  })
  expect(await screen.findByText(/· Seen by Lata$/)).toBeOnTheScreen()
  expect(screen.getByText(/· Waiting for the owner$/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Reassign #2' })).toBeNull()
})

it('unfolds a long day in place', async () => {
  const entries = ['11', '12', '13', '14', '15', '16', '17'].map((hour) => {
    const slotStart = at(`${hour}:00`, 0)
    return { at: slotStart, visit: teamVisitWith({ id: `visit-${hour}`, slotStart }) }
  })
  await openAsManager({ schedule: section(...entries) })
  expect(await screen.findAllByText('Visit by Meera Pillai')).toHaveLength(5)
  await press(/see all 7$/)
  expect(screen.getAllByText('Visit by Meera Pillai')).toHaveLength(7)
})

it('does not claim that all is well while it cannot know', async () => {
  await openAsManager()
  await screen.findByText('Nothing to answer or assign, and nothing overdue.')
  await setNetwork(false)
  expect(screen.getByText('Nothing was waiting when you were last online.')).toBeOnTheScreen()
})

it('asks again, once, for a list that was read before midnight', async () => {
  await openAsManager({ day: '2027-01-05' })
  await waitFor(() => expect(server.callsTo(getToday)).toHaveLength(2))
})

describe('a new owner', () => {
  it('sees first steps, and no zeros', async () => {
    haveToday({ firstSteps: { hasProperty: false, hasResidents: false, hasStaff: false } })
    await renderScreen(<DashboardScreen />, { as: 'owner' })
    for (const name of [/Add a property/, /Add its residents/, /Add your staff/]) await press(name)
    expect(openedLinks()).toEqual(['/properties/new', '/residents', '/staff'])
    expect(headings()).toEqual(['Dashboard', 'First steps'])
  })

  it('can hide the rest once there is a property', async () => {
    haveToday({ firstSteps: { hasProperty: true, hasResidents: true, hasStaff: false } })
    haveFigures()
    await renderScreen(<DashboardScreen />, { as: 'owner' })
    await press('Hide first steps')
    expect(screen.queryByText('Add your staff')).toBeNull()
  })
})
