import { screen, userEvent, waitFor } from '@testing-library/react-native'
import remove from 'lodash/remove'

import { acknowledgeTicket, listEmergencies } from '@/contract/tickets/endpoints'
import { openedLinks, renderScreen, server, setNetwork } from '@/lib/testing'
import { pageWith, ticketWith } from '@/lib/testing/tickets'

import { EmergencyBanner } from './EmergencyBanner'

const emergency = (number, category, description, more = {}) =>
  ticketWith({
    number,
    category,
    description,
    urgency: 'emergency',
    unacknowledgedSince: new Date().toISOString(),
    ...more
  })
const SPARKS = emergency(1, 'electrical', 'The geyser is sparking')
const PIPE = emergency(2, 'plumbing', 'A pipe has burst')
const button = (name) => screen.findByRole('button', { name })

async function showBanner(
  waiting,
  acknowledgedById = 'owner-1',
  acknowledgedByName = 'Omkar Owner'
) {
  server.on(listEmergencies, () => pageWith(...waiting))
  server.on(acknowledgeTicket, ({ id }) => {
    const [ticket] = remove(waiting, { id })
    return { ...ticket, acknowledgedById, acknowledgedByName }
  })
  await renderScreen(<EmergencyBanner />, { as: 'owner' })
}

it('takes reports of one kind at one property in one tap, and no others', async () => {
  const alike = [3, 4].map((number) => emergency(number, 'plumbing', 'Water everywhere'))
  const elsewhere = emergency(5, 'plumbing', 'The tank overflows', { propertyId: 'elsewhere' })
  const waiting = [PIPE, SPARKS, elsewhere, ...alike]
  await showBanner(waiting)
  await userEvent.press(await button(/^3 plumbing emergencies/))
  expect(openedLinks()).toEqual([`/requests/maintenance?propertyId=${PIPE.propertyId}&view=open`])
  await userEvent.press(await button('I’m on it, #2 and 2 more'))
  await button(/^Emergency 1 of 2/)
  expect(waiting).toEqual([SPARKS, elsewhere])
})

it('shows each emergency in turn, until none is left', async () => {
  await showBanner([SPARKS, PIPE])
  await userEvent.press(await button(/^Emergency 1 of 2: The geyser is sparking/))
  expect(openedLinks()).toEqual(['/tickets/ticket-1'])
  await userEvent.press(await button('I’m on it, #1'))
  await userEvent.press(await button('I’m on it, #2'))
  await waitFor(() => expect(screen.queryByText('A pipe has burst')).toBeNull())
  expect(server.callsTo(acknowledgeTicket)).toEqual([{ id: 'ticket-1' }, { id: 'ticket-2' }])
})

it('says who was first', async () => {
  await showBanner([SPARKS], 'manager-1', 'Meera Manager')
  await userEvent.press(await button('I’m on it, #1'))
  await screen.findByText('Meera Manager is already on #1')
})

it('stays up offline, where it cannot be acknowledged', async () => {
  await showBanner([SPARKS])
  await button('I’m on it, #1')
  await setNetwork(false)
  expect(await button('I’m on it, #1')).toBeDisabled()
})
