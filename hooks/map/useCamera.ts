import clamp from 'lodash/clamp'
import isEqual from 'lodash/isEqual'
import { useRef, useState } from 'react'

import type { Point } from '@/contract/geo'
import { boundsOf, INDIA, type Bounds } from '@/contract/map'
import {
  cameraOf,
  cameraShowing,
  measure,
  MIN_ZOOM,
  type Camera,
  type Insets,
  type Size
} from '@/lib/map/camera'
import { CLUSTER_RADIUS, type SurfaceProps } from '@/lib/map/surface'

// Closer than this, a frame around one listing would lose its surroundings.
const MAX_FRAME_ZOOM = 14

interface Options {
  /** Null leaves the map where it is. */
  frame: Bounds | null
  size: Size
  insets: Insets
  maxZoom: number
}

interface CameraControls {
  camera: SurfaceProps['camera']
  noteView: (view: Bounds) => void
  zoomBy: (steps: number) => void
  /** Moves in on the points, or gives false when no zoom would tell them apart. */
  spread: (points: Point[]) => boolean
}

export function useCamera({ frame, size, insets, maxZoom }: Options): CameraControls {
  const framing = (bounds: Bounds): Camera => cameraShowing(bounds, size, insets, MAX_FRAME_ZOOM)
  const [camera, setCamera] = useState(() => ({ ...framing(frame ?? INDIA), turn: 0 }))
  const [framed, setFramed] = useState(frame)
  const seen = useRef<Camera | null>(null)

  const aim = (next: Camera): void => setCamera(({ turn }) => ({ ...next, turn: turn + 1 }))
  if (!isEqual(frame, framed)) {
    setFramed(frame)
    if (frame) aim(framing(frame))
  }

  const current = (): Camera => seen.current ?? camera
  function moveTo(next: Camera): void {
    seen.current = next
    aim(next)
  }

  return {
    camera,
    noteView(view) {
      seen.current = cameraOf(view, size)
    },
    zoomBy(steps) {
      const { center, zoom } = current()
      moveTo({ center, zoom: clamp(Math.round(zoom) + steps, MIN_ZOOM, maxZoom) })
    },
    spread(points) {
      const bounds = boundsOf(points)
      const closer = Math.round(current().zoom) + 1
      if (!bounds || closer > maxZoom) return false
      const { width, height } = measure(bounds, maxZoom)
      if (Math.hypot(width, height) < CLUSTER_RADIUS) return false
      const { center, zoom } = cameraShowing(bounds, size, insets, maxZoom)
      moveTo({ center, zoom: Math.max(zoom, closer) })
      return true
    }
  }
}
