import { readFileSync } from 'node:fs'

import { unzipSync, type Unzipped } from 'fflate'

import { TILE_ARCHIVE } from '@/contract/map'

import { packagePath } from '../../paths'

const CLEAR_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR42mNgAAIAAAUAAen63NgAAAAASUVORK5CYII=',
  'base64'
)

let archive: Unzipped | undefined

/** The archive is opened by the first map, so that it does not slow the server's start. */
export function readTile(layer: string, zoom: number, x: number, y: number): Buffer {
  archive ??= unzipSync(readFileSync(packagePath(TILE_ARCHIVE)))
  const image = archive[`${layer}/${zoom}/${x}/${y}.png`]
  return image ? Buffer.from(image) : CLEAR_PIXEL
}
