import { screen, userEvent } from '@testing-library/react-native'

import { getIncome, getOccupancy } from '@/contract/bookings/income'
import { countTickets } from '@/contract/tickets/endpoints'
import { getAgenda } from '@/contract/visits/endpoints'
import { openedLinks, renderScreen, server } from '@/lib/testing'

import DashboardScreen from './DashboardScreen'

it('shows the owner’s figures, and each opens its list', async () => {
  server.on(getIncome, {
    items: [
      { month: '2027-03', amount: 4_500_000, deposits: 3_000_000, refunded: 0 },
      { month: '2027-04', amount: -4_500_000, deposits: -3_000_000, refunded: 4_500_000 }
    ]
  })
  server.on(getOccupancy, { beds: { occupied: 7, total: 10 }, homes: { occupied: 0, total: 0 } })
  server.on(countTickets, { open: 4, overdue: 1 })
  server.on(getAgenda, { waitingCount: 2 })
  await renderScreen(<DashboardScreen />, { as: 'owner' })

  expect(await screen.findByRole('radio', { name: 'April 2027: −₹45,000' })).toBeChecked()
  await userEvent.press(screen.getByRole('radio', { name: 'March 2027: ₹45,000' }))
  expect(screen.getByText('Rent ₹15,000 · Deposits ₹30,000')).toBeOnTheScreen()

  const links = {
    'Payments in March': '/income/2027-03',
    'Occupancy: 7 of 10 PG beds': '/requests/bookings?period=active',
    'Pending visits: 2': '/requests/visits',
    'Open tickets: 4, 1 overdue': '/requests/maintenance'
  }
  for (const name of Object.keys(links))
    await userEvent.press(await screen.findByRole('button', { name }))
  expect(openedLinks()).toEqual(Object.values(links))
})
