import { del, delMany, get, keys, set } from 'idb-keyval'
import memoize from 'lodash/memoize'

import { isLinkPhoto } from '@/lib/photos/stagedIds'

import { blobAt } from './upload.web'

const stagedBlob = async (id: string): Promise<Blob> => (await get<Blob>(id)) ?? new Blob()

export const sizeOfFile = async (uri: string): Promise<number> => (await blobAt(uri)).size

export const stageFile = async (id: string, uri: string): Promise<void> =>
  set(id, await blobAt(uri))

export const stagedUri = memoize(async (id: string): Promise<string> =>
  URL.createObjectURL(await stagedBlob(id))
)

export const deleteStagedFile = (id: string): Promise<void> => del(id)

export const eraseStagedFiles = async (): Promise<void> =>
  delMany((await keys<string>()).filter((id) => !isLinkPhoto(id)))
