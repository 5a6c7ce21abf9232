import { TILE_LAYERS, TILE_PIXELS, TILE_POINTS, tileLayerNames } from '@/contract/map'

export interface TileSource {
  /** With {z}, {x} and {y} in it. */
  url: string
  pixels: number
  minZoom: number
  /** Closer than this, its tiles are enlarged. */
  lastZoom: number
}

export interface BaseMap {
  tiles: TileSource[]
  maxZoom: number
  credit: string | null
}

const STREET_ZOOM = 18

export const bundledMap = (root: string): BaseMap => ({
  tiles: tileLayerNames.map((name) => ({
    url: `${root}/${name}/{z}/{x}/{y}.png`,
    pixels: TILE_PIXELS,
    minZoom: TILE_LAYERS[name].minZoom,
    lastZoom: TILE_LAYERS[name].maxZoom
  })),
  maxZoom: TILE_LAYERS.names.maxZoom,
  credit: '© OpenStreetMap, GeoNames'
})

export const streetMap = ({ url, credit }: { url: string; credit: string | null }): BaseMap => ({
  tiles: [{ url, pixels: TILE_POINTS, minZoom: 0, lastZoom: STREET_ZOOM }],
  maxZoom: STREET_ZOOM,
  credit
})
