import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { AddVisitForm } from '@/components/visits/visitors/AddVisitForm'
import * as api from '@/contract/visits'
import { everythingChanged } from '@/lib/api/base'
import { store } from '@/lib/store'
import { openedLinks, refusal, renderScreen, server } from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import {
  at,
  atTenOnWednesday,
  place,
  slotDaysWithout,
  teamVisitWith,
  visitWith
} from '@/lib/testing/visits'

import VisitScreen from './VisitScreen'

atTenOnWednesday()

const press = async (role, name) => {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}
const type = (label, words) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), words))

async function openVisit(visit) {
  server.on(api.getVisit, visit)
  await renderScreen(
    <InFront>
      <VisitScreen />
    </InFront>,
    { as: visit.side, params: { id: visit.id } }
  )
  await screen.findByText('History')
}

const caller = teamVisitWith({
  isGuest: true,
  canChat: false,
  source: 'call',
  counterpart: { name: 'Kiran Rao', phone: '+919845012345' }
})

describe('adding a visit', () => {
  async function fill(phone) {
    server.on(api.getSlotDays, slotDaysWithout())
    await renderScreen(<AddVisitForm properties={[place]} />, { as: 'owner' })
    await type('Name', 'Kiran Rao')
    await type('Phone number', phone)
    await press('checkbox', '11:00 am')
  }

  it('names a bad number beside its field, and sends nothing', async () => {
    await fill('98450')
    await press('button', 'Confirm for Tomorrow, 11:00 am')
    expect(await screen.findByText(/^Enter a valid phone number/)).toBeOnTheScreen()
    expect(server.callsTo(api.requestVisit)).toEqual([])
  })

  it('says when the picked time has gone, and offers the nearest', async () => {
    await fill('98450 12345')
    server.on(api.getSlotDays, slotDaysWithout(at('11:00')))
    await act(async () => store.dispatch(everythingChanged()))
    await screen.findByText(/11:00 am is no longer free/)
    await press('button', '11:30 am')
    await screen.findByRole('button', { name: 'Confirm for Tomorrow, 11:30 am' })
  })

  it('keeps what was typed when the time has gone, and then takes a walk-in now', async () => {
    server.on(api.requestVisit, () => refusal(409, 'That time has gone.'))
    await fill('98450 12345')
    await press('button', 'Confirm for Tomorrow, 11:00 am')
    server.on(api.requestVisit, caller)
    await press('radio', 'They walked in')
    await press('button', 'Confirm for now')
    await waitFor(() => expect(openedLinks()).toEqual(['/visits/visit-1']))
    expect(server.callsTo(api.requestVisit)[1]).toMatchObject({
      slotStart: at('10:00', 0),
      source: 'walk_in',
      visitor: { name: 'Kiran Rao', phone: '98450 12345' }
    })
  })
})

it.each([
  [{}, 'on Thu 7 Jan, 10:00 am is cancelled', 'is confirmed for Thu 7 Jan, 10:00 am'],
  [{ status: 'cancelled', ending: 'owner_cancelled' }, 'is confirmed', 'is cancelled']
])('writes to a caller on WhatsApp, with the title as text: %j', async (state, never, words) => {
  const url = 'https://rent.example/l?t=gToken'
  server.on(api.makeVisitLink, { url })
  await openVisit({ ...caller, ...state, property: { ...place, title: 'Tom & Jerry #1' } })
  await press('button', 'Send the link by WhatsApp')
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled())
  const [address, text] = Linking.openURL.mock.lastCall[0].split('?text=')
  expect([address, /[&#]/.test(text)]).toEqual(['https://wa.me/919845012345', false])
  for (const part of ['Tom & Jerry #1', words, url])
    expect(decodeURIComponent(text)).toContain(part)
  expect(decodeURIComponent(text)).not.toContain(never)
})

it.each([
  ['planned yesterday', true, {}],
  ['more than three hours away', false, { slotStart: at('13:30', 0) }],
  ['asked for an hour ago', false, { createdAt: at('09:30', 0) }],
  ['already answered', false, { saidComing: true }],
  ['under way', false, { slotStart: at('10:00', 0) }]
])('asks “Still coming?” of a visit %s: %s', async (_name, isAsked, fields) => {
  await openVisit(visitWith({ slotStart: at('12:00', 0), createdAt: at('12:00', -1), ...fields }))
  expect(!!screen.queryByText('Still coming?')).toBe(isAsked)
})

it.each([
  { status: 'pending', choices: [{ start: at('10:00') }] },
  { status: 'declined', ending: 'declined' },
  { status: 'cancelled', ending: 'tenant_cancelled' },
  { status: 'done' }
])('offers the owner one Chat on a $status visit', async (fields) => {
  await openVisit(teamVisitWith(fields))
  expect(screen.getAllByRole('button', { name: 'Chat' })).toHaveLength(1)
})
