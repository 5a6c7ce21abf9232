import type { ReactElement } from 'react'

import type { SurfaceProps } from '@/lib/map/surface'

import LeafletMap from './leaflet/LeafletMap'

const WEB_VIEW = {
  useExpoDOMWebView: false,
  style: { flex: 1 },
  overScrollMode: 'never',
  // Dragging the map must not scroll the form around it.
  nestedScrollEnabled: true,
  setBuiltInZoomControls: false
} as const

/** The browser's map, which Expo packs into the app as a page for react-native-webview. */
export const WebViewMap = (props: SurfaceProps): ReactElement => (
  <LeafletMap {...props} dom={WEB_VIEW} />
)
