export { FilterSheet } from './FilterSheet'
export { MapResults } from './MapResults'
