import { Asset } from 'expo-asset'
import { Directory, File, Paths } from 'expo-file-system'
import { Unzip, UnzipInflate } from 'fflate'

import tileArchive from '@/assets/map/tiles.zip'

// A dozen tiles or so.
const BYTES_BETWEEN_FRAMES = 16_000

/** Works in small steps, so that the screen stays alive meanwhile. */
async function unzipInto(folder: Directory, archive: Uint8Array): Promise<void> {
  const unzip = new Unzip((entry) => {
    const file = new File(folder, entry.name)
    file.create({ intermediates: true, overwrite: true })
    entry.ondata = (error, part) => {
      if (error) throw error
      file.write(part, { append: true })
    }
    entry.start()
  })
  unzip.register(UnzipInflate)
  for (let start = 0; start < archive.length; start += BYTES_BETWEEN_FRAMES) {
    const end = start + BYTES_BETWEEN_FRAMES
    unzip.push(archive.subarray(start, end), end >= archive.length)
    await new Promise((resume) => setTimeout(resume))
  }
}

/** Copies the tiles out of the app's bundle, once for each version of them, and gives their folder. */
export async function unpackTiles(): Promise<string> {
  const asset = Asset.fromModule(tileArchive)
  const folder = new Directory(Paths.cache, `map-tiles-${asset.hash}`)
  // Written last, so that a copy that was cut short is made again.
  const receipt = new File(folder, 'complete')

  if (!receipt.exists) {
    const { localUri, uri } = await asset.downloadAsync()
    await unzipInto(folder, await new File(localUri ?? uri).bytes())
    receipt.create()
  }
  return folder.uri.replace(/\/$/, '')
}
