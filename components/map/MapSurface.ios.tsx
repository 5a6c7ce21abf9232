// Apple's map needs no key, so the WebView's page stays out of this bundle.
export { NativeMap as MapSurface } from './native/NativeMap'
