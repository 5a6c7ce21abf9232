import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { acknowledgeTicket, listEmergencies } from '@/contract/tickets/endpoints'
import { openedLinks, renderScreen, server, setNetwork } from '@/lib/testing'
import { pageWith, ticketWith } from '@/lib/testing/tickets'

import { EmergencyBanner } from './EmergencyBanner'

const emergency = (number, description) =>
  ticketWith({
    number,
    description,
    urgency: 'emergency',
    unacknowledgedSince: new Date().toISOString()
  })
const button = (name) => screen.findByRole('button', { name })

async function showBanner(acknowledgedById, acknowledgedByName) {
  const waiting = [emergency(1, 'The geyser is sparking'), emergency(2, 'A pipe has burst')]
  server.on(listEmergencies, () => pageWith(...waiting))
  server.on(acknowledgeTicket, () => ({ ...waiting.shift(), acknowledgedById, acknowledgedByName }))
  await renderScreen(<EmergencyBanner />, { as: 'owner' })
}

it('shows each emergency in turn, until none is left', async () => {
  await showBanner('owner-1', 'Omkar Owner')
  await userEvent.press(await button(/^Emergency 1 of 2: The geyser is sparking/))
  expect(openedLinks()).toEqual(['/tickets/ticket-1'])
  await userEvent.press(await button('I’m on it, #1'))
  await userEvent.press(await button('I’m on it, #2'))
  await waitFor(() => expect(screen.queryByText('A pipe has burst')).toBeNull())
  expect(server.callsTo(acknowledgeTicket)).toEqual([{ id: 'ticket-1' }, { id: 'ticket-2' }])
})

it('says who was first', async () => {
  await showBanner('manager-1', 'Meera Manager')
  await userEvent.press(await button('I’m on it, #1'))
  await screen.findByText('Meera Manager is already on #1')
})

it('stays up offline, where it cannot be acknowledged', async () => {
  await showBanner()
  await button('I’m on it, #1')
  await setNetwork(false)
  expect(await button('I’m on it, #1')).toBeDisabled()
})
