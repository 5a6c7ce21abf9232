import { screen, userEvent } from '@testing-library/react-native'

import { getTicket, listTimeline } from '@/contract/tickets/endpoints'
import { refusal, renderScreen, server } from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import { ticketWith } from '@/lib/testing/tickets'

import TicketScreen from './TicketScreen'

const noted = (note) => ({
  ...{ id: note, ticketId: 'ticket-7', kind: 'note', note, details: {} },
  ...{ actorId: null, actorName: null, assigneeId: null, assigneeName: null },
  ...{ private: false, privateNote: false },
  ...{ fromStatus: 'submitted', toStatus: 'submitted', at: new Date().toISOString() }
})
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))

it('keeps a follow-up’s complaint, and the latest entries when earlier ones fail to load', async () => {
  const [latest, earlier] = [noted('Any news?'), noted('A bucket is under it')]
  const ticket = ticketWith({
    followUpOfId: 'ticket-6',
    events: [latest],
    keyEvents: [{ ...noted('It still drips'), kind: 'status', fromStatus: null }],
    earlierCursor: 'earlier'
  })
  server.on(getTicket, ticket)
  server.on(listTimeline, refusal(500, 'Down'))
  await renderScreen(
    <InFront>
      <TicketScreen />
    </InFront>,
    { as: 'owner', params: { id: ticket.id } }
  )
  await screen.findByText(/It still drips/)

  await press('Show earlier')
  await screen.findByText('Retry earlier entries')
  expect(screen.getByText('Any news?')).toBeOnTheScreen()
  server.on(listTimeline, { items: [latest, earlier], photos: [], nextCursor: null })
  await press('Retry earlier entries')
  await screen.findByText('A bucket is under it')
  expect(screen.queryByText('Show earlier')).toBeNull()
})
