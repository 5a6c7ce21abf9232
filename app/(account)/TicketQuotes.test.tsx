import { screen, userEvent } from '@testing-library/react-native'

import { CompletionForm } from '@/components/tickets/form/CompletionForm'
import { getTicket, listTickets } from '@/contract/tickets/endpoints'
import { approveQuote } from '@/contract/tickets/quotes'
import { acceptRepairTime } from '@/contract/tickets/repair-times'
import { HOUR } from '@/contract/time'
import { refusal, renderScreen, server } from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import { pageWith, ticketWith, WITH_SUNIL } from '@/lib/testing/tickets'

import TasksScreen from '../(staff)/TasksScreen'
import TicketScreen from './TicketScreen'

const button = (name) => screen.findByRole('button', { name })

async function open(as, ticket) {
  server.on(getTicket, ticket)
  await renderScreen(
    <InFront>
      <TicketScreen />
    </InFront>,
    { as, params: { id: ticket.id } }
  )
  await screen.findByText('Timeline')
}

function quotedAt(amount, more = {}) {
  const id = `00000000-0000-4000-8000-${String(amount).padStart(12, '0')}`
  const quote = { ...WITH_SUNIL, id, amount, status: 'pending', at: new Date().toISOString() }
  return ticketWith({
    ...{ ...WITH_SUNIL, status: 'in_progress', waitingQuoteId: id, approvedAmount: 0 },
    quotes: [{ ...quote, note: null, photos: [], answer: null, canAnswer: true, ...more }]
  })
}

test('an approval that meets a revised quote shows the new amount', async () => {
  await open('owner', quotedAt(100_000))
  server.on(getTicket, quotedAt(900_000))
  server.on(approveQuote, refusal(409, 'The quote is now ₹9,000'))
  await userEvent.press(await button('Approve ₹1,000 for #7'))
  await button('Approve ₹9,000 for #7')
  await screen.findByText('The quote is now ₹9,000')
})

test('a quote above a manager’s limit offers them no answer, and no way round it', async () => {
  await open(
    { id: 'manager-1', role: 'staff', manages: 'all' },
    quotedAt(100, { canAnswer: false })
  )
  screen.getByText('The owner answers this one')
  expect(screen.queryByRole('button', { name: /^(Approve|Decline|Complete$|Assign$)/ })).toBeNull()
})

test('the resident accepts the repair time in a tap', async () => {
  const repairAt = new Date(Date.now() + 5 * HOUR).toISOString()
  const ticket = ticketWith({ ...WITH_SUNIL, side: 'tenant', people: undefined, repairAt })
  await open('tenant', ticket)
  for (const call of [acceptRepairTime, getTicket])
    server.on(call, { ...ticket, isRepairAgreed: true })
  await userEvent.press(await button('Accept'))
  await screen.findByText(/· Agreed$/)
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull()
})

test('My Tasks offers Complete only on a task that waits for nothing', async () => {
  const started = { ...WITH_SUNIL, side: 'assignee', status: 'in_progress' }
  const tasks = [{ number: 1, waitingOn: 'owner' }, { number: 2 }]
  server.on(listTickets, pageWith(...tasks.map((task) => ticketWith({ ...started, ...task }))))
  await renderScreen(<TasksScreen />, { as: 'staff' })
  await button('Complete #2')
  expect(screen.queryByRole('button', { name: 'Complete #1' })).toBeNull()
})

test('an emergency’s bill starts from the quote that still waits', async () => {
  const ticket = { ...quotedAt(80_000), side: 'assignee', urgency: 'emergency' }
  await renderScreen(<CompletionForm ticket={ticket} byMyself={false} />, { as: 'staff' })
  expect(screen.getByLabelText('Labour')).toHaveDisplayValue('800')
  await userEvent.type(screen.getByLabelText('Parts'), '300')
  expect(screen.getByLabelText('Labour')).toHaveDisplayValue('500')
})
