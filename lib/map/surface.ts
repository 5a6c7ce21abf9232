import type { Point } from '@/contract/geo'
import type { Bounds } from '@/contract/map'

import type { Camera, Size } from './camera'
import type { TileSource } from './tileSources'

export interface MapPin extends Point {
  id: string
  label: string
  /** Its number on a route, which it shows in place of its label. A line joins such pins in order. */
  stop?: number
}

/** `browse` shows price pins, `place` lets one marker be moved, and `still` is a picture. */
export type MapMode = 'browse' | 'place' | 'still'

/** What each of the three maps draws. It is plain data, because it may cross into a WebView. */
export interface SurfaceProps {
  mode: MapMode
  size: Size
  /** The map goes there at first, and whenever `turn` changes. */
  camera: Camera & { turn: number }
  maxZoom: number
  tiles: TileSource[]
  pins: readonly MapPin[]
  selectedId?: string | null
  marker?: Point | null
  /** Where the user is. */
  here?: Point | null
  onMoved: (view: Bounds) => void
  /** A pin was pressed, or a cluster of them. */
  onPinsPress: (ids: string[]) => void
  /** Bare map was pressed, or the marker was dropped. */
  onPoint: (point: Point) => void
}

/** Pins closer than this many points are drawn as one. */
export const CLUSTER_RADIUS = 52
