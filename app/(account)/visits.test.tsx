import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { AppState, Linking } from 'react-native'

import * as api from '@/contract/visits'
import { useVisitReminders } from '@/hooks/visits/useVisitReminders'
import { everythingChanged } from '@/lib/api/base'
import { store } from '@/lib/store'
import { openedLinks, refusal, renderScreen, server, setNetwork } from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import { askPerson, notifying } from '@/lib/testing/permissions'
import {
  at,
  atTenOnWednesday,
  farAppointment,
  haveAppointments,
  hostedByRavi,
  slotDaysWithout,
  teamVisitWith,
  visitWith
} from '@/lib/testing/visits'

import VisitRequestsSegment from '../(owner)/VisitRequestsSegment'
import MyVisitsSegment from '../(tenant)/MyVisitsSegment'
import ScheduleVisitScreen from '../(tenant)/ScheduleVisitScreen'
import VisitScreen from './VisitScreen'

atTenOnWednesday()

const press = async (role, name) => {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}
const sent = (endpoint, ...calls) => waitFor(() => expect(server.callsTo(endpoint)).toEqual(calls))

describe('the slot picker', () => {
  const HERE = { visitId: 'visit-1', propertyId: 'flat-1' }
  const open = () => renderScreen(<ScheduleVisitScreen />, { params: { id: 'flat-1' } })
  beforeEach(() => {
    server.on(api.getSlotDays, slotDaysWithout())
    server.onEvent(api.WATCH_SLOTS, () => ({ ok: true }))
  })

  it('opens on the first day with room, and sends a first choice with a backup', async () => {
    server.on(api.requestVisit, visitWith())
    await open()
    expect(await screen.findByRole('radio', { name: /^Thursday 7 January/ })).toBeChecked()
    await press('checkbox', '9:00 am')
    await press('checkbox', '4:00 pm')
    await press('button', 'Add a backup time')
    await press('checkbox', '10:00 am')
    await press('button', 'Request visit')
    await sent(api.requestVisit, {
      propertyId: 'flat-1',
      slotStart: at('16:00'),
      backups: [at('10:00')]
    })
    await waitFor(() => expect(openedLinks()).toEqual(['/visits/visit-1']))
  })

  it('keeps the note, and drops the time, when someone else got there first', async () => {
    server.on(api.requestVisit, () => {
      server.on(api.getSlotDays, slotDaysWithout(at('10:00')))
      return refusal(409, 'That time has gone to another visit.')
    })
    await open()
    await press('checkbox', '10:00 am')
    await act(async () => fireEvent.changeText(screen.getByLabelText(/^Note/), 'With my sister'))
    await press('button', 'Request visit')
    expect(await screen.findByText(/^Thu 7 Jan, 10:00 am is no longer free/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: '10:30 am' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Pick a time' })).toBeDisabled()
    expect(screen.getByDisplayValue('With my sister')).toBeOnTheScreen()
  })

  it('settles on the visit when its request turns out to have arrived', async () => {
    server.on(api.requestVisit, () => {
      haveAppointments(farAppointment(at('10:00'), { ...HERE, status: 'pending' }))
      return refusal(409, 'You already have a request for this property.')
    })
    await open()
    await press('checkbox', '10:00 am')
    await press('button', 'Request visit')
    await waitFor(() => expect(openedLinks()).toEqual(['/visits/visit-1']))
    expect(screen.queryByRole('button', { name: 'Request new time' })).toBeNull()
  })

  it('asks to move the visit that the tenant already has there, and shows its note', async () => {
    haveAppointments(farAppointment(at('10:00'), { ...HERE, note: 'Two of us' }))
    server.on(api.rescheduleVisit, visitWith({ id: 'visit-2' }))
    await open()
    await press('checkbox', '4:00 pm')
    await act(async () => fireEvent.changeText(screen.getByDisplayValue('Two of us'), ''))
    await press('button', 'Request new time')
    await sent(api.rescheduleVisit, {
      id: 'visit-1',
      slotStart: at('16:00'),
      backups: [],
      note: ''
    })
  })
})

describe('a visit', () => {
  async function open(fields, as = 'tenant') {
    server.on(api.getVisit, as === 'owner' ? teamVisitWith(fields) : visitWith(fields))
    server.onEvent(api.WATCH_SLOTS, () => ({ ok: true }))
    await renderScreen(
      <InFront>
        <VisitScreen />
      </InFront>,
      { as, params: { id: 'visit-1' } }
    )
  }

  it('can be phoned offline, and takes “on my way” only online', async () => {
    const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    const counterpart = { name: 'Meera Pillai', phone: '+919000000002' }
    await open({ counterpart, slotStart: at('11:30', 0) })
    expect(await screen.findByText('Meera expects you in 1 h 30 min.')).toBeOnTheScreen()
    await setNetwork(false)
    expect(screen.getByRole('button', { name: 'On my way' })).toBeDisabled()
    await press('button', 'Call')
    expect(dial).toHaveBeenCalledWith('tel:+919000000002')
  })

  it('reopens its verdict on the reason that was given', async () => {
    server.on(api.giveVisitFeedback, visitWith())
    await open({
      status: 'done',
      slotStart: at('10:00', -1),
      feedback: { interested: false, reason: 'Too dark' }
    })
    await press('button', 'Not interested')
    expect(screen.queryByRole('button', { name: 'Record a no-show' })).toBeNull()
    await press('button', 'Send')
    await sent(api.giveVisitFeedback, { id: 'visit-1', interested: false, reason: 'Too dark' })
  })

  it('that was moved still lets its no-show be taken back', async () => {
    server.on(api.retractNoShow, visitWith())
    await open(
      { status: 'cancelled', ending: 'moved', slotStart: at('10:00', -30), noShows: ['tenant'] },
      'owner'
    )
    await press('button', 'Take back the no-show')
    await sent(api.retractNoShow, { id: 'visit-1' })
  })

  it('is not offered again at the time that is being declined', async () => {
    server.on(api.getSlotDays, slotDaysWithout())
    await open({ status: 'pending', choices: [{ start: at('10:00') }] }, 'owner')
    await press('button', 'Decline or offer other times')
    await press('button', 'Offer other times')
    expect(await screen.findByRole('checkbox', { name: '10:30 am' })).toBeOnTheScreen()
    expect(screen.queryByRole('checkbox', { name: '10:00 am' })).toBeNull()
  })

  it('that was declined offers only the times that are still free', async () => {
    server.on(api.acceptOtherTime, visitWith({ id: 'visit-2' }))
    await open({
      status: 'declined',
      ending: 'declined',
      reason: 'Away',
      otherTimes: [at('15:00'), at('17:00')],
      alternatives: { offered: [at('17:00')], nearest: [at('09:30')] }
    })
    expect(await screen.findAllByRole('button', { name: /^(Take|Request) / })).toHaveLength(1)
    await press('button', 'Take Tomorrow, 5:00 pm')
    await sent(api.acceptOtherTime, { id: 'visit-1', slotStart: at('17:00') })
  })
})

describe('the owner’s inbox', () => {
  it('confirms a backup in one tap, asks about a tight journey, and bars a blocked time', async () => {
    const choices = ['10:00', '14:00', '18:00'].map((time) => ({ start: at(time), rivals: 0 }))
    const blocks = [{ date: '2027-01-07', lastDate: '2027-01-07', from: '18:00', to: '20:00' }]
    server.on(api.getAvailability, { ...api.NO_RULES, blocks, collisions: [] })
    server.on(api.listVisits, {
      items: [teamVisitWith({ status: 'pending', choices })],
      nextCursor: null
    })
    server.on(api.confirmVisit, visitWith())
    haveAppointments(farAppointment(at('10:30')))
    await renderScreen(<VisitRequestsSegment />, { as: 'owner' })

    expect(await screen.findByText('That time is blocked.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Confirm .* 6:00 pm/ })).toBeDisabled()
    await press('button', /^Confirm .* 2:00 pm/)
    await sent(api.confirmVisit, { id: 'visit-1', slotStart: at('14:00'), turnAwayAtMost: 0 })
    await press('button', /^Confirm .* 10:00 am/)
    expect(await screen.findByText(/^This one is 14 km from your 10:30 am/)).toBeOnTheScreen()
    expect(server.callsTo(api.confirmVisit)).toHaveLength(1)
  })
})

it('leads a request’s card with its first choice', async () => {
  const choices = [{ start: at('16:00', 2) }, { start: at('10:00') }]
  server.on(api.listVisits, {
    items: [visitWith({ status: 'pending', choices })],
    nextCursor: null
  })
  await renderScreen(<MyVisitsSegment />)
  const name = /Fri 8 Jan, 4:00 pm, Pending, Or Tomorrow, 10:00 am$/
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
})

it('names the agenda’s closed days', async () => {
  const blocks = [
    { date: '2027-01-07', lastDate: '2027-01-08', from: '09:00', to: '14:00' },
    { date: '2027-01-07', lastDate: '2027-01-07', from: '14:00', to: '20:00' }
  ]
  const weekly = [null, ...api.NO_RULES.weekly.slice(1)]
  server.on(api.getAvailability, { ...api.NO_RULES, weekly, blocks, collisions: [] })
  server.on(api.listVisits, { items: [], nextCursor: null })
  await renderScreen(<VisitRequestsSegment />, { as: 'owner', params: { view: 'agenda' } })
  await press('radio', 'Thursday 7 January, Blocked')
  await press('radio', 'Sunday 10 January, Day off')
  await press('radio', 'Friday 8 January, Free')
  expect(screen.getByText('Blocked 9:00 am – 2:00 pm')).toBeOnTheScreen()
})

describe('the phone’s reminders', () => {
  const Reminders = () => useVisitReminders()
  const hearOfChange = () => act(async () => void store.dispatch(everythingChanged()))
  const scheduled = (...times) =>
    waitFor(async () => {
      const all = await Notifications.getAllScheduledNotificationsAsync()
      expect(all.map(({ trigger }) => trigger.date.toISOString())).toEqual(times)
    })

  it('are only those of 16:00 after a move from 10:00, and none after a cancellation', async () => {
    haveAppointments(
      farAppointment(at('10:00', 2)),
      farAppointment(at('16:00', 2), { status: 'pending' })
    )
    await renderScreen(<Reminders />)
    await scheduled(at('10:00', 1), at('07:00', 2), at('09:00', 2))

    haveAppointments(farAppointment(at('16:00', 2)))
    await hearOfChange()
    await scheduled(at('16:00', 1), at('13:00', 2), at('15:00', 2))

    haveAppointments()
    await hearOfChange()
    await scheduled()
  })

  it('ring for an owner only before the visits that they show', async () => {
    haveAppointments(farAppointment(at('10:00')), farAppointment(at('12:00'), hostedByRavi))
    await renderScreen(<Reminders />, { as: 'owner' })
    await scheduled(at('09:00'))
  })

  it('are set on return from Settings, after a refusal', async () => {
    askPerson.mockReturnValue(false)
    haveAppointments(farAppointment(at('10:00', 2)))
    await renderScreen(<Reminders />)
    await waitFor(() => expect(askPerson).toHaveBeenCalled())
    await scheduled()

    notifying.allowInSettings()
    AppState.addEventListener.mock.lastCall[1]('active')
    await scheduled(at('10:00', 1), at('07:00', 2), at('09:00', 2))
  })
})
