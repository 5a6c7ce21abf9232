import { Asset } from 'expo-asset'
import { Directory, File, Paths } from 'expo-file-system'
import { unzipSync } from 'fflate'
import chunk from 'lodash/chunk'

import tileArchive from '@/assets/map/tiles.zip'

const FILES_BETWEEN_FRAMES = 20

/** Copies the tiles out of the app's bundle, once for each version of them, and gives their folder. */
export async function unpackTiles(): Promise<string> {
  const asset = Asset.fromModule(tileArchive)
  const folder = new Directory(Paths.cache, `map-tiles-${asset.hash}`)
  // Written last, so that a copy that was cut short is made again.
  const receipt = new File(folder, 'complete')

  if (!receipt.exists) {
    const { localUri, uri } = await asset.downloadAsync()
    const tiles = unzipSync(await new File(localUri ?? uri).bytes())
    for (const batch of chunk(Object.entries(tiles), FILES_BETWEEN_FRAMES)) {
      for (const [path, image] of batch) {
        const file = new File(folder, path)
        file.create({ intermediates: true, overwrite: true })
        file.write(image)
      }
      await new Promise((resume) => setTimeout(resume))
    }
    receipt.create()
  }
  return folder.uri.replace(/\/$/, '')
}
