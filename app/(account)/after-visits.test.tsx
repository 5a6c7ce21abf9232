import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Linking } from 'react-native'

import { getMapSettings } from '@/contract/map'
import { getVisit, listVisits } from '@/contract/visits'
import { savePrivateNote } from '@/contract/visits/afterwards'
import { refusal, renderScreen, server } from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import { at, atTenOnWednesday, place, teamVisitWith, visitWith } from '@/lib/testing/visits'

import VisitDayScreen from '../(tenant)/VisitDayScreen'
import VisitScreen from './VisitScreen'

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }))
jest.mock('@/lib/map/unpackTiles', () => ({ unpackTiles: async () => 'file:///tiles' }))

atTenOnWednesday()

const press = async (name) => {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

it('draws a day’s viewings on the phone’s map, past a video call and across pages', async () => {
  Constants.expoConfig.extra.hasAndroidMapKey = true
  const far = { ...place, id: 'flat-2', title: 'Lake view', lat: 12.9698, lng: 77.75 }
  const visit = (id, time, fields = {}) => visitWith({ id, slotStart: at(time), ...fields })
  const move = {
    status: 'pending',
    choices: [{ start: at('12:00') }],
    related: { id: 'a', status: 'confirmed', slotStart: at('10:00'), firstChoice: at('10:00') }
  }
  server.on(getMapSettings, { streetTiles: null })
  server.on(listVisits, ({ cursor }) =>
    cursor
      ? { items: [visit('d', '14:00', { propertyId: far.id, property: far })], nextCursor: null }
      : {
          items: [
            visit('a', '10:00'),
            visit('b', '10:30', { propertyId: 'flat-3', isVideo: true }),
            visit('c', '12:00', move)
          ],
          nextCursor: 'next'
        }
  )
  await renderScreen(<VisitDayScreen />, { params: { day: '2027-01-07' } })
  await screen.findByText('3 h between them')
  const layout = { width: 390, height: 320 }
  await act(async () => fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } }))

  expect(screen.getByText('10:30 am · Video call')).toBeOnTheScreen()
  expect(screen.getByText('14 km · about 57 min')).toBeOnTheScreen()
  expect((await screen.findByTestId('Polyline')).props.coordinates).toEqual(
    [place, far].map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))
  )
  expect(screen.getAllByTestId('Marker').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Stop 1, 10:00 am · Sunny 2 BHK',
    'Stop 2, 2:00 pm · Lake view'
  ])
})

it('keeps a private note that could not be saved', async () => {
  server.on(getVisit, visitWith())
  server.on(savePrivateNote, refusal(503, 'Try again'))
  await renderScreen(
    <InFront>
      <VisitScreen />
    </InFront>,
    { params: { id: 'visit-1' } }
  )
  await press(/Add a private note/)
  const field = await screen.findByLabelText('Note')
  await act(async () => fireEvent.changeText(field, 'Damp wall'))
  await press('Save note')
  await waitFor(() =>
    expect(server.callsTo(savePrivateNote)).toEqual([{ id: 'visit-1', text: 'Damp wall' }])
  )
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Damp wall')
})

it('offers a text in place of a chat with a visitor who has no account', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const counterpart = { name: 'Kiran Rao', phone: '+919800000009' }
  const followUp = { outcome: 'open', reason: null }
  server.on(getVisit, teamVisitWith({ status: 'done', counterpart, followUp, isGuest: true }))
  await renderScreen(
    <InFront>
      <VisitScreen />
    </InFront>,
    { as: 'owner', params: { id: 'visit-1' } }
  )
  await press('Text Kiran Rao')
  await waitFor(() => expect(open).toHaveBeenCalledWith('sms:+919800000009'))
  expect(screen.queryByRole('button', { name: /^Chat/ })).toBeNull()
})
