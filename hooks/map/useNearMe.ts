import round from 'lodash/round'
import { useState } from 'react'

import type { Point } from '@/contract/geo'
import { getNearestPlace, type Place } from '@/contract/places'
import { call } from '@/lib/api/call'
import { readPosition } from '@/lib/map/position'

export interface Whereabouts {
  point: Point
  /** The nearest area or town, when the server knows one. */
  place: Place | null
}

interface NearMe {
  /** Gives null, having said why, when the phone will not tell. */
  locate: () => Promise<Whereabouts | null>
  locating: boolean
  denied: boolean
}

// About 100 m: enough to name a neighbourhood, and too rough to name a home.
const SENT_DECIMALS = 3

async function nameOf({ lat, lng }: Point): Promise<Place | null> {
  const rough = { lat: round(lat, SENT_DECIMALS), lng: round(lng, SENT_DECIMALS) }
  return call(getNearestPlace, rough).then(
    ({ place }) => place,
    () => null
  )
}

export function useNearMe(): NearMe {
  const [locating, setLocating] = useState(false)
  const [denied, setDenied] = useState(false)

  async function locate(): Promise<Whereabouts | null> {
    setLocating(true)
    const point = await readPosition('neighbourhood', 'Type a city, area or PIN code instead.')
    const found = typeof point === 'string' ? null : { point, place: await nameOf(point) }
    setDenied(point === 'denied')
    setLocating(false)
    return found
  }

  return { locate, locating, denied }
}
