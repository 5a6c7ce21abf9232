export { default as MapSurface } from './leaflet/LeafletMap'
