import { screen, userEvent } from '@testing-library/react-native'

import { acceptInvitation, listMyInvitations } from '@/contract/invitations'
import { openedLinks, refusal, renderScreen, server, userWith } from '@/lib/testing'
import { invitation, pageWith } from '@/lib/testing/invitations'

import InvitationsScreen from './InvitationsScreen'

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))

async function openWith(fields) {
  server.on(listMyInvitations, pageWith(invitation(fields)))
  await renderScreen(<InvitationsScreen />, { as: 'tenant' })
}

test('warns a tenant before their role changes, and shows a refusal', async () => {
  server.on(acceptInvitation, refusal(409, 'A staff account cannot hold bookings.'))
  await openWith({})

  await press('Accept')
  expect(await screen.findByText('Switch to a staff account?')).toBeOnTheScreen()
  expect(server.callsTo(acceptInvitation)).toEqual([])
  await press('Join staff')

  expect(await screen.findByText('A staff account cannot hold bookings.')).toBeOnTheScreen()
})

test('says what stands in the way, and leaves only Decline', async () => {
  await openWith({ obstacle: 'You already work for another owner.' })

  expect(await screen.findByText('You already work for another owner.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Decline' })).toBeEnabled()
})

test('opens a resident’s booking once they accept', async () => {
  server.on(acceptInvitation, { ...userWith('tenant'), bookingId: 'booking-1' })
  const dates = { startDate: '2024-06-15', endDate: '2027-06-14' }
  await openWith({
    kind: 'resident',
    stay: { propertyId: 'pg-1', propertyTitle: 'Sunrise PG', room: '204', ...dates }
  })
  expect(await screen.findByText('Sunrise PG · Room 204')).toBeOnTheScreen()

  await press('Accept')

  await screen.findByText('Your stay is confirmed')
  expect(openedLinks()).toEqual(['/bookings/booking-1'])
})
