import { createElement, useImperativeHandle } from 'react'

export const animateToRegion = jest.fn()

const host = (name) =>
  function Host(props) {
    return createElement(name, { ...props, testID: name })
  }

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }))
  return createElement('MapView', { ...props, testID: 'MapView' })
}

/** Stands in for react-native-maps' native views. The clustering library above them is real. */
export const maps = {
  __esModule: true,
  default: MapView,
  Marker: host('Marker'),
  Polyline: host('Polyline'),
  UrlTile: host('UrlTile')
}

function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript: jest.fn() }))
  return createElement('WebView', { ...props, testID: 'WebView' })
}

export const webView = { WebView }
