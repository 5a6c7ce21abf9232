import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'

import { assignTicket, assignTickets, listCandidates } from '@/contract/tickets/endpoints'
import { makeJobLink } from '@/contract/tickets/job-endpoints'
import { addTradesperson } from '@/contract/tradespeople'
import { refusal, renderScreen, server } from '@/lib/testing'
import { pageWith } from '@/lib/testing/invitations'
import { ticketWith } from '@/lib/testing/tickets'

import { AssignSheet } from './AssignSheet'

const imran = { id: 'imran', name: 'Imran', phone: '+919160912345', trades: ['plumbing'] }
const standing = { isOwner: false, isTradesperson: true, fits: true, openCount: 1, rating: 4.5 }

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))

async function open(...tickets) {
  const { phone: _phone, ...candidate } = { ...imran, ...standing }
  server.on(listCandidates, pageWith(candidate))
  server.on(makeJobLink, ({ id }) => ({ url: `https://rent.example/l?t=${id}` }))
  await renderScreen(<AssignSheet visible tickets={tickets} onClose={() => {}} />, { as: 'owner' })
  return jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
}

test('several jobs for a tradesperson go to the share sheet as one message', async () => {
  server.on(assignTickets, { ok: true })
  const share = await open(ticketWith(), ticketWith({ id: 'ticket-8', urgency: 'emergency' }))
  await press('Imran, Best fit, Plumbing · By link, rated 4.5, 1 open')
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1))
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Hi Imran, can you do this? Tap the link to see it and answer.',
    '',
    'Plumbing job at Sunrise PG',
    'https://rent.example/l?t=ticket-7',
    '',
    'EMERGENCY. Plumbing job at Sunrise PG',
    'https://rent.example/l?t=ticket-8'
  ])
})

test('someone who is saved but cannot be given the job leads back to the list, with no link', async () => {
  server.on(addTradesperson, imran)
  server.on(assignTicket, refusal(409, 'This ticket is already cancelled'))
  await open(ticketWith())
  await press(/^Add a tradesperson/)
  await userEvent.paste(await screen.findByLabelText('Name'), 'Imran')
  await userEvent.paste(screen.getByLabelText('Phone number'), '91609 12345')
  await press('Save and assign')
  expect(await screen.findByRole('button', { name: /^Imran, Best fit/ })).toBeVisible()
  expect(server.callsTo(addTradesperson)).toEqual([
    { name: 'Imran', phone: '91609 12345', trades: ['plumbing'] }
  ])
  expect(server.callsTo(makeJobLink)).toEqual([])
})
