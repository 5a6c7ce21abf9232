import { createHash } from 'node:crypto'

import { Directory, File, Paths } from 'expo-file-system'
import { zipSync } from 'fflate'

import { unpackTiles } from './unpackTiles'

const mockAsset = { downloadAsync: jest.fn() }
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => mockAsset } }))

function bundle(hash, tiles) {
  const archive = new File(Paths.cache, `${hash}.zip`)
  archive.create()
  archive.write(zipSync(tiles))
  mockAsset.hash = hash
  mockAsset.downloadAsync.mockReset().mockResolvedValue({ localUri: archive.uri })
}

const read = async (path) => [...(await new File(path).bytes())]

it('unpacks each version of the tiles once', async () => {
  bundle('first', { 'names/4/11/7.png': new Uint8Array([1]) })
  const folder = await unpackTiles()
  expect(await unpackTiles()).toBe(folder)
  expect(mockAsset.downloadAsync).toHaveBeenCalledTimes(1)
  expect(await read(`${folder}/names/4/11/7.png`)).toEqual([1])

  bundle('second', { 'names/4/11/7.png': new Uint8Array([2]) })
  expect(await read(`${await unpackTiles()}/names/4/11/7.png`)).toEqual([2])
})

it('keeps a tile whole when it spans several steps', async () => {
  const noise = createHash('shake256', { outputLength: 40_000 }).digest()
  bundle('large', { 'noise.png': noise })
  expect(await read(`${await unpackTiles()}/noise.png`)).toEqual([...noise])
})

it('starts again after a copy that was cut short', async () => {
  bundle('third', { 'a.png': new Uint8Array([1]), 'b.png': new Uint8Array([2]) })
  new File(new Directory(Paths.cache, 'map-tiles-third'), 'a.png').create({ intermediates: true })
  const folder = await unpackTiles()
  expect([await read(`${folder}/a.png`), await read(`${folder}/b.png`)]).toEqual([[1], [2]])
})
