import { screen, userEvent } from '@testing-library/react-native'

import * as api from '@/contract/visits'
import { refusal, renderScreen, server } from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import {
  at,
  atTenOnWednesday,
  farAppointment,
  haveAppointments,
  hostedByRavi,
  place,
  teamVisitWith,
  visitWith
} from '@/lib/testing/visits'

import AvailabilityScreen from '../(owner)/AvailabilityScreen'
import VisitRequestsSegment from '../(owner)/VisitRequestsSegment'
import VisitScreen from './VisitScreen'

atTenOnWednesday()

const MANAGER = { role: 'staff', name: 'Ravi Kumar', manages: 'all' }
const OMKAR = { id: 'owner-1', name: 'Omkar Owner' }
const RAVI = { id: 'staff-1', name: 'Ravi Kumar' }

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }))
const button = (name) => screen.queryByRole('button', { name })

async function open(visit, as) {
  server.on(api.getVisit, visit)
  await renderScreen(
    <InFront>
      <VisitScreen />
    </InFront>,
    { as, params: { id: visit.id } }
  )
  await screen.findByText('History')
}

async function openList(view, ...items) {
  server.on(api.listVisits, { items, nextCursor: null })
  await renderScreen(<VisitRequestsSegment />, { as: 'owner', params: { view } })
}

it('says nothing of hosts to an owner who works alone', async () => {
  await open(teamVisitWith({ slotStart: at('11:30', 0) }), 'owner')
  expect(screen.queryByText(/host|Shown by/i)).toBeNull()
  expect(button('On my way')).toBeOnTheScreen()
  expect(button('Chat')).toBeOnTheScreen()
})

it('leaves “On my way” to the host', async () => {
  await open(teamVisitWith({ slotStart: at('11:30', 0), ...hostedByRavi }), 'owner')
  expect(screen.getByText('Ravi shows Meera around.')).toBeOnTheScreen()
  expect(button('On my way')).toBeNull()
})

it('offers a manager no chat and no pause', async () => {
  const shown = { slotStart: at('11:30', 0), ...hostedByRavi, isHost: true, canChat: false }
  await open(teamVisitWith(shown), MANAGER)
  expect(button('On my way')).toBeOnTheScreen()
  expect(button('Chat')).toBeNull()
  await press('button', 'Cancel visit')
  await press('radio', api.LET_REASON)
  expect(screen.queryByText('Pause the listing too')).toBeNull()
})

it('gives a manager their own hours, and no listings to set up', async () => {
  await renderScreen(<AvailabilityScreen />, { as: MANAGER })
  expect(await screen.findByText('Weekly hours')).toBeOnTheScreen()
  expect(screen.queryByText('Each listing')).toBeNull()
})

it('shows the visitor their host', async () => {
  const counterpart = { name: RAVI.name, phone: '+919000000004' }
  await open(visitWith({ ...hostedByRavi, counterpart }), 'tenant')
  expect(screen.getByText(/^Your host · /)).toBeOnTheScreen()
  expect([button('Change host'), button('Ask owner')]).toEqual([null, expect.anything()])
})

it('names who acted, and calls only the reader “You”', async () => {
  const by = ({ id, name }) => ({ by: 'owner', actorId: id, actorName: name, at: at('09:00', 0) })
  const history = [
    { kind: 'confirmed', ...by(OMKAR) },
    { kind: 'host_changed', hostName: RAVI.name, ...by(OMKAR) },
    { kind: 'owner_cancelled', ...by(RAVI) }
  ]
  const ended = { status: 'cancelled', ending: 'owner_cancelled', reason: 'Away', endedBy: RAVI }
  await open(teamVisitWith({ ...hostedByRavi, ...ended, history }), 'owner')
  for (const line of ['You confirmed', 'You made Ravi Kumar the host', 'Ravi cancelled: “Away”'])
    expect(screen.getByText(line)).toBeOnTheScreen()
})

it('hands a visit over, and says why when that host is not free', async () => {
  const otherHosts = [RAVI, { id: 'staff-2', name: 'Lata Rao' }]
  server.on(api.changeVisitHost, ({ hostId }) =>
    hostId === RAVI.id ? refusal(409, 'Ravi has another visit then.') : teamVisitWith()
  )
  await open(teamVisitWith({ otherHosts }), 'owner')
  await press('button', 'Change host')
  await press('button', /Ravi Kumar/)
  expect(await screen.findByText('Ravi has another visit then.')).toBeOnTheScreen()
  await press('button', /Lata Rao/)
  expect(await screen.findByText('Handed to Lata Rao')).toBeOnTheScreen()
})

it('asks first when handing a visit over turns a request away', async () => {
  const requests = [{ name: 'Bina Shah', title: 'Lake view', propertyId: 'flat-2', isVideo: false }]
  server.on(api.changeVisitHost, ({ turnAwayAtMost }) =>
    turnAwayAtMost
      ? teamVisitWith()
      : refusal(409, 'Others', undefined, { turnedAway: { count: 1, requests } })
  )
  await open(teamVisitWith({ otherHosts: [RAVI] }), 'owner')
  await press('button', 'Change host')
  await press('button', /Ravi Kumar/)
  expect(await screen.findByText('This turns away Bina')).toBeOnTheScreen()
  await press('button', 'Confirm anyway')
  expect(await screen.findByText('Handed to Ravi Kumar')).toBeOnTheScreen()
})

it('checks a request against its own host’s day, and not the reader’s', async () => {
  const choices = ['10:00', '12:00', '15:00'].map((time) => ({ start: at(time), rivals: 0 }))
  const weekly = Array(7).fill(null)
  server.on(api.getAvailability, { ...api.NO_RULES, weekly, collisions: [] })
  haveAppointments(
    farAppointment(at('10:00')),
    farAppointment(at('12:00'), hostedByRavi),
    farAppointment(at('15:30'), hostedByRavi)
  )
  await openList('inbox', teamVisitWith({ status: 'pending', choices, ...hostedByRavi }))
  expect(await screen.findByText(/^14 km from Ravi’s 3:30 pm visit/)).toBeOnTheScreen()
  expect(screen.getByText('Shown by Ravi Kumar')).toBeOnTheScreen()
  expect(button(/^Confirm .* 10:00 am/)).toBeEnabled()
  expect(button(/^Confirm .* 12:00 pm/)).toBeDisabled()
})

it('draws each host’s own journeys in the owner’s agenda', async () => {
  const far = { propertyId: 'flat-2', property: { ...place, id: 'flat-2', lng: 77.75 } }
  await openList(
    'agenda',
    teamVisitWith({ slotStart: at('10:00') }),
    teamVisitWith({ id: 'visit-2', slotStart: at('10:00'), ...far, ...hostedByRavi }),
    teamVisitWith({ id: 'visit-3', slotStart: at('16:00'), ...far })
  )
  expect(await screen.findByText(/ km · /)).toHaveTextContent(/^You: 14 km/)
  expect(screen.getByText('Shown by Ravi Kumar')).toBeOnTheScreen()
})
