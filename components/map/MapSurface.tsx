import type { ReactElement } from 'react'

import { hasNativeMap } from '@/lib/map/nativeMap'
import type { SurfaceProps } from '@/lib/map/surface'

import { NativeMap } from './native/NativeMap'
import { WebViewMap } from './WebViewMap'

export const MapSurface = (props: SurfaceProps): ReactElement =>
  hasNativeMap() ? <NativeMap {...props} /> : <WebViewMap {...props} />
