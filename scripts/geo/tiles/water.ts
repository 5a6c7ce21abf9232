import { readFileSync } from 'node:fs'

import { distanceKm, type Point } from '@/contract/geo'
import { boundsOf, type Bounds } from '@/contract/map'
import { isWellKnown, localities } from '@/server/domains/places/gazetteer'

import { packageFile, readOwnList, splitCell } from '../sources'

type Position = [lng: number, lat: number]
interface WaterFile {
  geometries: { coordinates: Position[][][] }[]
}

export interface Ring {
  points: Point[]
  bounds: Bounds
  areaKm2: number
}

interface River {
  points: Point[]
  widthKm: number
}

export interface Water {
  /** Coastlines and islands, to be filled by the even-odd rule. */
  sea: Ring[]
  lakes: Ring[]
  rivers: River[]
}

// The source draws inland water roughly, and its smaller pieces are only slivers.
const MIN_AREA_KM2 = { lake: 0.7, river: 8 }
const CLEARANCE_KM = { river: 1.5, neighbourhood: 0.7 }
const LARGE_LAKE_KM2 = 50
const KM2_PER_SQUARE_DEGREE = 11_400

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value))

function toRing(positions: Position[], { south, west, north, east }: Bounds): Ring[] {
  const points = positions
    .map(([lng, lat]) => ({ lat: clamp(lat, south, north), lng: clamp(lng, west, east) }))
    .filter((point, at, all) => point.lat !== all[at - 1]?.lat || point.lng !== all[at - 1]?.lng)
  const twiceArea = points.reduce((sum, point, at) => {
    const previous = points.at(at - 1) ?? point
    return sum + (previous.lng - point.lng) * (previous.lat + point.lat)
  }, 0)
  const areaKm2 = Math.abs(twiceArea / 2) * KM2_PER_SQUARE_DEGREE
  // A continent's coast has too many points to spread into Math.min.
  const bounds = points.length > 50_000 ? { south, west, north, east } : boundsOf(points)
  return bounds && areaKm2 > 0.01 ? [{ points, bounds, areaKm2 }] : []
}

const readRivers = (): River[] =>
  readOwnList<Record<'widthKm' | 'course', string>>('rivers.csv').map(({ widthKm, course }) => ({
    widthKm: Number(widthKm),
    points: splitCell(course).map((pair) => {
      const [lat = 0, lng = 0] = pair.split(' ').map(Number)
      return { lat, lng }
    })
  }))

const isNear = ({ points }: Ring, others: readonly Point[], km: number): boolean =>
  others.some((other) => points.some((point) => distanceKm(point, other) < km))

export function readWater(within: Bounds): Water {
  const file = packageFile('@geo-maps/earth-waterbodies-25m/map.geo.json')
  const [rivers = [], lakes = [], sea = []] = (
    JSON.parse(readFileSync(file, 'utf8')) as WaterFile
  ).geometries.map(({ coordinates }) => coordinates)
  const outlines = (polygons: Position[][][], minAreaKm2: number): Ring[] =>
    polygons
      .flatMap(([outline = []]) => toRing(outline, within))
      .filter(({ areaKm2 }) => areaKm2 >= minAreaKm2)

  // A rough shape gives way to a sketched river, and to a neighbourhood that it might flood.
  const sketched = readRivers()
  const courses = sketched.flatMap(({ points }) => points)
  const neighbourhoods = localities.filter(isWellKnown)
  const isClear = (ring: Ring): boolean =>
    !isNear(ring, courses, CLEARANCE_KM.river) &&
    !isNear(ring, neighbourhoods, CLEARANCE_KM.neighbourhood)
  return {
    sea: sea.flat().flatMap((ring) => toRing(ring, within)),
    lakes: [...outlines(rivers, MIN_AREA_KM2.river), ...outlines(lakes, MIN_AREA_KM2.lake)].filter(
      (ring) => ring.areaKm2 > LARGE_LAKE_KM2 || isClear(ring)
    ),
    rivers: sketched
  }
}
