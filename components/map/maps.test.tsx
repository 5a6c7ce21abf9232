import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { useState } from 'react'
import { Linking, Platform } from 'react-native'

import { boundsAround, getMapSettings } from '@/contract/map'
import { renderScreen, server, setNetwork } from '@/lib/testing'
import { animateToRegion } from '@/lib/testing/maps'
import { findFix } from '@/lib/testing/sensors'

import { PinMap } from './PinMap'
import { PinPicker } from './PinPicker'
import { ResultsMap } from './ResultsMap'

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }))
jest.mock('@/lib/map/unpackTiles', () => ({ unpackTiles: async () => 'file:///tiles' }))
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'file:///android_asset/www.bundle' }))

const BENGALURU = boundsAround({ lat: 12.97, lng: 77.65 }, 14)
const BANER = { lat: 18.56, lng: 73.786 }
const pins = [
  { id: 'alone', lat: 12.97, lng: 77.75, label: '₹15k' },
  { id: 'upstairs', lat: 12.935, lng: 77.624, label: '₹8k' },
  { id: 'downstairs', lat: 12.935, lng: 77.624, label: '₹9k' },
  ...[0, 1, 2].map((n) => ({ id: `near-${n}`, lat: 13.03 + n / 200, lng: 77.59, label: `₹2${n}k` }))
]

async function show(map) {
  const view = await renderScreen(map)
  const layout = { width: 390, height: 600 }
  await act(async () => fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } }))
  return view
}

const nativeMap = () => screen.getByTestId('MapView')
const tileUrls = () => screen.getAllByTestId('UrlTile').map(({ props }) => props.urlTemplate)
const lastFlight = () => animateToRegion.mock.lastCall[0]
const at = ({ lat, lng }) => ({ nativeEvent: { coordinate: { latitude: lat, longitude: lng } } })

beforeEach(() => {
  Constants.expoConfig.extra.hasAndroidMapKey = true
  animateToRegion.mockClear()
  server.on(getMapSettings, { streetTiles: null })
})

describe("the phone's own map", () => {
  it('draws only the bundled tiles, with their credit', async () => {
    await show(<ResultsMap frame={BENGALURU} pins={pins} />)
    expect(tileUrls()).toEqual(
      ['country', 'towns', 'names'].map((layer) => `file:///tiles/${layer}/{z}/{x}/{y}.png`)
    )
    expect(screen.getAllByTestId('UrlTile')[0].props.shouldReplaceMapContent).toBe(true)
    expect(nativeMap().props.mapType).toBe(Platform.OS === 'android' ? 'none' : 'standard')
    expect(screen.getByText('© OpenStreetMap, GeoNames')).toBeOnTheScreen()
  })

  it("draws the operator's tiles instead, except offline", async () => {
    const url = 'https://tiles.example/{z}/{x}/{y}.png'
    server.on(getMapSettings, { streetTiles: { url, credit: '© Example' } })
    await show(<ResultsMap frame={BENGALURU} pins={pins} />)
    await screen.findByText('© Example')
    expect(tileUrls()).toEqual([url])
    await setNetwork(false)
    expect(tileUrls()).toHaveLength(3)
  })

  it('selects a pin or the pins on one spot, and moves in on any other cluster', async () => {
    const onSelect = jest.fn()
    await show(<ResultsMap frame={BENGALURU} pins={pins} onSelect={onSelect} />)

    fireEvent.press(screen.getByLabelText('₹15k'))
    fireEvent.press(screen.getByLabelText('2 listings'))
    fireEvent.press(screen.getByLabelText('3 listings'))
    fireEvent.press(nativeMap(), { nativeEvent: { action: 'marker-press' } })
    fireEvent.press(nativeMap(), at(BANER))
    expect(onSelect.mock.calls.flat()).toEqual([['alone'], ['upstairs', 'downstairs'], []])

    fireEvent(nativeMap(), 'regionChangeComplete', lastFlight())
    for (const price of ['₹20k', '₹21k', '₹22k'])
      expect(screen.getByLabelText(price)).toBeOnTheScreen()
  })

  it('reports each new view once, and moves only for a new frame or a zoom button', async () => {
    const onViewChange = jest.fn()
    const map = (frame) => <ResultsMap frame={frame} pins={pins} onViewChange={onViewChange} />
    const { rerender } = await show(map(BENGALURU))
    const region = { latitude: 13, longitude: 77.5, latitudeDelta: 0.4, longitudeDelta: 0.27 }

    fireEvent(nativeMap(), 'regionChangeComplete', region)
    fireEvent(nativeMap(), 'regionChangeComplete', region)
    expect(onViewChange.mock.calls).toEqual([
      [{ south: 12.8, west: 77.365, north: 13.2, east: 77.635 }]
    ])
    rerender(map({ ...BENGALURU }))
    expect(animateToRegion).not.toHaveBeenCalled()

    await userEvent.press(screen.getByRole('button', { name: 'Zoom in' }))
    expect(lastFlight().longitude).toBeCloseTo(77.5)
    expect(lastFlight().longitudeDelta).toBeCloseTo(0.135)
    rerender(map(boundsAround(BANER, 2)))
    expect(lastFlight().latitude).toBeCloseTo(BANER.lat)
  })

  it('shows a fixed pin with directions', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await show(<PinMap point={BANER} label="Baner, Pune" />)
    expect(screen.getByTestId('Marker').props).toMatchObject({
      draggable: false,
      ...at(BANER).nativeEvent
    })
    await userEvent.press(screen.getByRole('button', { name: 'Directions' }))
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('18.56,73.786'))
  })
})

describe('the pin picker', () => {
  function Editor() {
    const [pin, setPin] = useState({ point: BANER, precision: 'city' })
    return <PinPicker {...pin} onChange={(point) => setPin({ point, precision: null })} />
  }
  const pin = () => screen.getByLabelText('Property pin')

  it('follows a drag or a tap without moving the map', async () => {
    await show(<Editor />)
    expect(screen.getByText(/only in the middle of the city/)).toBeOnTheScreen()
    expect(pin().props.draggable).toBe(true)

    fireEvent(pin(), 'dragEnd', at({ lat: 18.5712345, lng: 73.79 }))
    expect(pin().props.coordinate).toEqual({ latitude: 18.57123, longitude: 73.79 })
    fireEvent.press(nativeMap(), at({ lat: 18.55, lng: 73.8 }))
    expect(pin().props.coordinate).toEqual({ latitude: 18.55, longitude: 73.8 })
    expect(screen.getByText(/Tenants get directions to this pin/)).toBeOnTheScreen()
    expect(animateToRegion).not.toHaveBeenCalled()
  })

  it('goes to where the owner stands', async () => {
    findFix.mockResolvedValue({
      coords: { latitude: 19.1, longitude: 72.9 }
    })
    await show(<Editor />)
    await userEvent.press(screen.getByRole('button', { name: 'Use my location' }))
    await waitFor(() => expect(pin().props.coordinate).toEqual({ latitude: 19.1, longitude: 72.9 }))
    expect(lastFlight().latitude).toBeCloseTo(19.1)
  })
})

describe('a build with no Android map key', () => {
  beforeEach(() => {
    Constants.expoConfig.extra.hasAndroidMapKey = false
  })

  it('uses a WebView on Android, and never mounts the map that would crash', async () => {
    await show(<ResultsMap frame={BENGALURU} pins={pins} />)
    const mounted = ['MapView', 'WebView'].filter((id) => screen.queryByTestId(id))
    expect(mounted).toEqual([Platform.OS === 'android' ? 'WebView' : 'MapView'])
  })

  const onAndroid = Platform.OS === 'android' ? it : it.skip
  onAndroid('hands the page its pins and tiles, and hears its taps', async () => {
    const onSelect = jest.fn()
    await show(<ResultsMap frame={BENGALURU} pins={pins} onSelect={onSelect} />)
    const { props } = screen.getByTestId('WebView')
    const sent = JSON.parse(JSON.stringify(props.injectedJavaScriptObject.initialProps))
    expect(sent).toMatchObject({
      props: { mode: 'browse', pins, camera: { zoom: 10 }, tiles: { length: 3 } },
      names: ['onMoved', 'onPinsPress', 'onPoint']
    })

    const message = {
      type: '$$native_action',
      data: { actionId: 'onPinsPress', args: [['alone']] }
    }
    act(() => void props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }))
    expect(onSelect).toHaveBeenCalledWith(['alone'])
  })
})
