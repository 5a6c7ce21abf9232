import type { ReactElement } from 'react'

import { hasNativeMap } from '@/lib/map/nativeMap'
import type { SurfaceProps } from '@/lib/map/surface'

import LeafletMap from './leaflet/LeafletMap'
import { NativeMap } from './native/NativeMap'

// With nested scrolling, dragging the map does not scroll the form around it.
const WEB_VIEW = { style: { flex: 1 }, nestedScrollEnabled: true }

/** For Android. Expo packs the browser's Leaflet map into the app as a page, shown in a WebView. */
export const MapSurface = (props: SurfaceProps): ReactElement =>
  hasNativeMap() ? <NativeMap {...props} /> : <LeafletMap {...props} dom={WEB_VIEW} />
