import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'

import { listBookings } from '@/contract/bookings'
import { listMyInvitations } from '@/contract/invitations'
import * as calls from '@/contract/tickets/endpoints'
import {
  openedLinks,
  refusal,
  renderScreen,
  server,
  setNetwork,
  signInAs,
  willPick
} from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import { completedAgo, HOME, pageWith, ticketWith, WITH_SUNIL } from '@/lib/testing/tickets'
import { askPerson } from '@/lib/testing/permissions'

import TicketInboxSegment from '../(owner)/TicketInboxSegment'
import NewTicketScreen from './NewTicketScreen'
import TicketScreen from './TicketScreen'

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID()
}))

const button = (name) => screen.queryByRole('button', { name })
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }))
const type = async (label, words) =>
  fireEvent.changeText(await screen.findByLabelText(label), words)

const MANAGER = { id: 'manager-1', role: 'staff', name: 'Meera Manager', manages: 'all' }
const USUAL_SIDE = { owner: 'team', manager: 'team', staff: 'assignee', tenant: 'tenant' }

async function open(as, fields = {}) {
  const ticket = ticketWith({ side: USUAL_SIDE[as], ...fields })
  server.on(calls.getTicket, ticket)
  await renderScreen(
    <InFront>
      <TicketScreen />
    </InFront>,
    { as: as === 'manager' ? MANAGER : as, params: { id: ticket.id } }
  )
  await screen.findByText('Timeline')
  return ticket
}

describe('a ticket’s screen', () => {
  const STEPS = [
    'Assign',
    'Start work',
    'Mark started',
    'Complete',
    'More actions',
    'Cancel ticket',
    'Not fixed'
  ]

  test.each([
    ['owner', 'submitted', {}, ['Assign', 'More actions']],
    ['owner', 'assigned', WITH_SUNIL, ['Mark started', 'More actions']],
    ['owner', 'grouped', { ...WITH_SUNIL, parentId: 'pump' }, ['More actions']],
    ['owner', 'completed', completedAgo(1), []],
    ['manager', 'submitted', {}, ['Assign', 'More actions']],
    [
      'manager',
      'their task in another building',
      { ...WITH_SUNIL, assigneeId: 'manager-1', side: 'assignee' },
      ['Start work']
    ],
    ['staff', 'assigned', WITH_SUNIL, ['Start work']],
    ['staff', 'started', { ...WITH_SUNIL, status: 'in_progress' }, ['Complete']],
    ['tenant', 'submitted', {}, ['Cancel ticket']],
    ['tenant', 'assigned', WITH_SUNIL, []],
    ['tenant', 'just completed', completedAgo(167), ['Not fixed']],
    ['tenant', 'completed over a week ago', completedAgo(169), []]
  ])(
    'offers the %s only the steps open to a ticket that is %s',
    async (role, _state, fields, steps) => {
      await open(role, fields)
      expect(STEPS.filter(button)).toEqual(steps)
    }
  )

  test('opens the phone’s dialler and maps for staff', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await open('staff', WITH_SUNIL)
    await press('Call Asha Tenant')
    await press('Directions')
    expect(openURL.mock.calls.flat()).toEqual([
      'tel:+919845012345',
      expect.stringMatching(
        Platform.OS === 'ios' ? /maps\.apple.*12\.9352,77\.6245/ : /^geo:12\.9352,77\.6245/
      )
    ])
  })

  test('tells staff that a task has gone to someone else', async () => {
    await open('staff', WITH_SUNIL)
    server.on(calls.getTicket, refusal(404, 'Not found'))
    server.on(calls.changeTicketStatus, refusal(404, 'Not found'))
    await press('Start work')
    expect(await screen.findByText('This task is no longer yours')).toBeVisible()
    expect(screen.queryByText('Asha Tenant')).toBeNull()
  })

  test('keeps a private note through a lost connection, and repeats it under one id', async () => {
    const ticket = await open('owner')
    await press('Add a note')
    await press('Private', 'tab')
    await type('Note', 'Pay no more than 500')
    await setNetwork(false)
    expect(button('Save private note')).toBeDisabled()
    await press('Close')
    await setNetwork(true)
    await press('Finish your note')

    server.on(calls.addTicketNote, refusal(500, 'The server had a problem'))
    await press('Save private note')
    await screen.findAllByText('The server had a problem')
    server.on(calls.addTicketNote, ticket)
    await press('Save private note')
    await waitFor(() => expect(button('Save private note')).toBeNull())

    const [first, second] = server.callsTo(calls.addTicketNote)
    expect(first).toMatchObject({
      note: 'Pay no more than 500',
      private: true,
      clientId: expect.any(String)
    })
    expect(second).toEqual(first)
  })
})

describe('a ticket’s sheets', () => {
  const radio = (name) => screen.findByRole('radio', { name })
  const resident = (id, number, tenantName) => ({
    id,
    number,
    tenantId: `tenant-${id}`,
    tenantName,
    room: null,
    description: 'Dry',
    rating: null,
    followUpId: null,
    waitingOn: null
  })

  test('open on the ticket as it stands, and never on a choice that was abandoned', async () => {
    const ticket = await open('owner')
    server.on(calls.triageTicket, ticket)
    await press(/^Due/)
    await press(/^Emergency/, 'radio')
    await press('Close')
    await press('Add a note')
    await press('Private', 'tab')
    await press('Close')

    await press('Add a note')
    expect(await screen.findByText('The tenant reads this, and is notified.')).toBeVisible()
    await press('Close')
    await press(/^Due/)
    expect(await radio(/^Normal/)).toBeChecked()
    await press('Save')
    await waitFor(() => expect(server.callsTo(calls.triageTicket)).toEqual([{ id: ticket.id }]))
  })

  test('bring back a note for the owner as an unsaved draft, still for the owner', async () => {
    await open('staff', { ...WITH_SUNIL, waitingOn: 'part' })
    await press(/^Waiting for:/)
    await press('Waiting for the owner', 'radio')
    await type('Note (optional)', 'New element Rs 2400, ok?')
    // It would send the note to those who were told of the part.
    expect(button('No longer waiting')).toBeNull()
    screen.unmount()

    await renderScreen(
      <InFront>
        <TicketScreen />
      </InFront>,
      { params: { id: 'ticket-7' } }
    )
    await press(/^Waiting for:/)
    expect(await radio('Waiting for the owner')).toBeChecked()
    expect(
      screen.getByText('Only the owner, any managers and whoever does the repair read this.')
    ).toBeVisible()
    await press('Discard')
    await press('Yes, discard')
    await waitFor(async () => expect(await radio('Waiting for a part')).toBeChecked())
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('')
  })

  test('say to call a resident who has not joined', async () => {
    await open('staff', { ...WITH_SUNIL, tenantId: null })
    await press('Need to wait')
    await press('Waiting for the tenant', 'radio')
    expect(screen.getByText(/^Not joined yet: Asha Tenant. Call them/)).toBeVisible()
  })

  test('ask which resident a group waits for', async () => {
    const reports = [resident('a', 1, 'Asha'), resident('b', 2, 'Bilal')]
    const ticket = await open('staff', {
      ...WITH_SUNIL,
      tenantId: null,
      bookingId: null,
      reportCount: 2,
      reports
    })
    server.on(calls.setTicketWaiting, ticket)
    await press('Need to wait')
    await press('Waiting for a resident', 'radio')
    await press('Save')
    expect(await screen.findByText('Choose who you are waiting for')).toBeVisible()
    await press('#2 Bilal', 'checkbox')
    expect(screen.getByText('This goes to Bilal, and to no other resident.')).toBeVisible()
    await press('Save')
    await waitFor(() =>
      expect(server.callsTo(calls.setTicketWaiting)).toMatchObject([{ reportIds: ['b'] }])
    )
  })
})

describe('the new-ticket form', () => {
  async function fillIn() {
    server.on(calls.listSites, pageWith(HOME))
    server.on(calls.createTicket, ticketWith())
    await renderScreen(<NewTicketScreen />, { as: 'tenant' })
    await press('Plumbing', 'radio')
    await type('What is wrong?', 'The kitchen tap drips all night')
  }

  async function submit() {
    await press('Submit ticket')
    await waitFor(() => expect(openedLinks()).toEqual(['/tickets/ticket-7']))
    return server.callsTo(calls.createTicket)
  }

  test('sends a photo from the camera, with the booking’s room and the entry choices', async () => {
    await fillIn()
    willPick('camera', '3000x4000.jpg')
    await press('Take photo')
    await screen.findByText('1 of 5')
    await press(/^Emergency/, 'radio')
    await press('May enter if nobody is home', 'radio')
    await press('Morning', 'radio')
    expect(await submit()).toMatchObject([
      {
        propertyId: HOME.id,
        room: '204',
        urgency: 'emergency',
        entryPermission: 'if_away',
        entryHours: { from: '08:00', to: '12:00' },
        photos: [expect.stringContaining('/media/')]
      }
    ])
  })

  test('offers Settings when the camera is denied, and goes without photos', async () => {
    await fillIn()
    askPerson.mockReturnValue(false)
    await press('Take photo')
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
    expect(await submit()).toMatchObject([{ photos: [] }])
  })

  test('keeps its draft until it is discarded', async () => {
    await fillIn()
    screen.unmount()
    await renderScreen(<NewTicketScreen />)
    expect(await screen.findByDisplayValue('The kitchen tap drips all night')).toBeVisible()
    await press('Discard')
    await press('Yes, discard')
    screen.unmount()
    await renderScreen(<NewTicketScreen />)
    expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue('')
    expect(screen.getByRole('radio', { name: 'Plumbing' })).not.toBeChecked()
  })

  test('cannot be sent offline', async () => {
    await fillIn()
    await setNetwork(false)
    expect(button('Submit ticket')).toBeDisabled()
    expect(screen.getByText('Reconnect to send this. Your draft is kept.')).toBeVisible()
  })

  test('says what to do without an active booking', async () => {
    server.on(calls.listSites, pageWith())
    server.on(listMyInvitations, pageWith())
    server.on(listBookings, pageWith())
    await renderScreen(<NewTicketScreen />, { as: 'tenant' })
    expect(await screen.findByText('You need an active booking')).toBeVisible()
  })
})

describe('the inbox', () => {
  async function openInbox(...tickets) {
    server.on(calls.listTickets, pageWith(...tickets))
    server.on(calls.listSites, pageWith(HOME))
    await renderScreen(<TicketInboxSegment />, { as: 'owner' })
  }

  test('assigns in two taps', async () => {
    const sunil = {
      id: 'staff-1',
      name: 'Sunil Staff',
      trades: ['plumbing'],
      isOwner: false,
      fits: true,
      isTradesperson: false,
      rating: null,
      openCount: 2
    }
    server.on(calls.listCandidates, pageWith(sunil))
    server.on(calls.assignTicket, ticketWith(WITH_SUNIL))
    await openInbox(ticketWith())
    await press('Assign #7')
    await press('Sunil Staff, Best fit, Plumbing, 2 open')
    await waitFor(() => expect(screen.queryByText('Assign #7')).toBeNull())
    expect(server.callsTo(calls.listCandidates)[0]).toEqual({ category: 'plumbing' })
    expect(server.callsTo(calls.assignTicket)).toEqual([{ id: 'ticket-7', assigneeId: 'staff-1' }])
  })

  test('offers a manager the ticket by their own name, and no change of staff', async () => {
    const free = { trades: [], fits: false, openCount: 0, isTradesperson: false, rating: null }
    const me = { ...free, id: 'manager-1', name: 'Meera Manager', isOwner: false }
    const owner = { ...free, id: 'owner-1', name: 'Omkar Owner', isOwner: true }
    server.on(calls.listCandidates, pageWith(me, owner))
    await signInAs(MANAGER)
    await openInbox(ticketWith())
    await press('More')
    expect([/^Monthly report/, /^Staff/].map((name) => !!button(name))).toEqual([true, false])
    await press('Close')
    await press('Assign #7')
    await screen.findByRole('button', { name: 'Take it myself, Free' })
    expect(button('Omkar Owner, Owner, Free')).toBeVisible()
  })

  test('starts selecting on a long press, and will not group across properties', async () => {
    await openInbox(ticketWith(), ticketWith({ number: 8, propertyId: 'elsewhere' }))
    fireEvent(await screen.findByRole('button', { name: /^#7 · / }), 'longPress')
    await press(/^#8 · /, 'checkbox')
    expect(screen.getByText('2 selected')).toBeVisible()
    await press('Group')
    expect(await screen.findByText(/on different properties/)).toBeVisible()
  })
})
