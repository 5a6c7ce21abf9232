/** @jest-environment jsdom */
import { bundledMap } from '@/lib/map/tileSources'

import { createMap } from './createMap'

const KORAMANGALA = { lat: 12.935, lng: 77.624 }

function open(more = {}) {
  const container = document.body.appendChild(document.createElement('div'))
  Object.defineProperties(container, { clientWidth: { value: 390 }, clientHeight: { value: 600 } })
  const props = {
    mode: 'browse',
    size: { width: 390, height: 600 },
    camera: { center: KORAMANGALA, zoom: 12, turn: 0 },
    ...bundledMap('/map/tiles'),
    pins: [
      { id: 'alone', lat: 12.97, lng: 77.65, label: '<b>₹15k</b>' },
      { id: 'upstairs', ...KORAMANGALA, label: '₹8k' },
      { id: 'downstairs', ...KORAMANGALA, label: '₹9k' },
      { id: 'in-pune', lat: 18.56, lng: 73.786, label: '₹30k' }
    ],
    onMoved: jest.fn(),
    onPinsPress: jest.fn(),
    onPoint: jest.fn(),
    ...more
  }
  const all = (selector) => [...container.querySelectorAll(selector)]
  return { props, container, all, map: createMap(container, props) }
}

it('draws the pins in view as text, clustered, over tiles from our server', () => {
  const { props, all } = open()
  expect(all('button').map((button) => button.textContent)).toEqual(['<b>₹15k</b>', '2'])
  expect(all('img').map((tile) => tile.getAttribute('src'))).toEqual(
    expect.arrayContaining(
      ['country/8/183/118', 'towns/12/2931/1899', 'names/12/2931/1899'].map(
        (tile) => `/map/tiles/${tile}.png`
      )
    )
  )

  for (const button of all('button')) button.click()
  expect(props.onPinsPress.mock.calls.flat()).toEqual([['alone'], ['upstairs', 'downstairs']])
  expect(props.onPoint).not.toHaveBeenCalled()
})

it('keeps the pins that did not change, and follows the camera', () => {
  const { props, all, map } = open()
  const [, cluster] = all('button')
  map.update({ ...props, selectedId: 'alone' })
  expect(all('button').map((button) => button.ariaPressed)).toEqual(['false', 'true'])
  expect(all('button')[0]).toBe(cluster)

  map.update({ ...props, camera: { center: { lat: 18.56, lng: 73.786 }, zoom: 12, turn: 1 } })
  expect(all('button').map((button) => button.textContent)).toEqual(['₹30k'])
  const [{ south, north }] = props.onMoved.mock.lastCall
  expect((south + north) / 2).toBeCloseTo(18.56)
})

it('reports where bare map was pressed', () => {
  const { props, container } = open({ mode: 'place', pins: [] })
  container.dispatchEvent(new MouseEvent('click', { clientX: 195, clientY: 300, bubbles: true }))
  expect(props.onPoint).toHaveBeenCalledWith({
    lat: expect.closeTo(12.935),
    lng: expect.closeTo(77.624)
  })
})
