'use dom'

import 'leaflet/dist/leaflet.css'

import type { DOMProps } from 'expo/dom'
import { useEffect, useRef, type ReactElement } from 'react'

import { LAND_COLOR } from '@/contract/map'
import type { SurfaceProps } from '@/lib/map/surface'

import { createMap, type DrawnMap } from './createMap'

const FILL = { position: 'absolute', inset: 0, background: LAND_COLOR } as const

export default function LeafletMap(props: SurfaceProps & { dom?: DOMProps }): ReactElement {
  const container = useRef<HTMLDivElement>(null)
  const map = useRef<DrawnMap | null>(null)

  useEffect(() => {
    if (map.current) map.current.update(props)
    else if (container.current) map.current = createMap(container.current, props)
  })
  useEffect(
    () => () => {
      map.current?.remove()
      map.current = null
    },
    []
  )

  return <div ref={container} role="group" aria-label="Map" style={FILL} />
}
