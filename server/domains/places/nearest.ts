import { around } from 'geokdbush'
import KDBush from 'kdbush'

import { distanceKm, type Point } from '@/contract/geo'
import type { Place } from '@/contract/places'

import { localities, toPlace } from './gazetteer'

const MAX_DISTANCE_KM = 50

const tree = new KDBush(localities.length)
for (const { lng, lat } of localities) tree.add(lng, lat)
tree.finish()

export function nearestPlace(point: Point): (Place & { distanceKm: number }) | null {
  const [index = -1] = around(tree, point.lng, point.lat, 1, MAX_DISTANCE_KM)
  const nearest = localities[index]
  if (!nearest) return null
  return { ...toPlace(nearest), distanceKm: Number(distanceKm(point, nearest).toFixed(2)) }
}
