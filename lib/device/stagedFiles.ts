import { Directory, File, Paths } from 'expo-file-system'

import { isLinkPhoto } from '@/lib/photos/stagedIds'

// Not the cache folder, which the system may empty. iOS moves the folder when the app is updated,
// so drafts hold ids and never paths.
const folder = (id = ''): Directory =>
  new Directory(Paths.document, isLinkPhoto(id) ? 'link-photos' : 'staged-photos')
// The name only finds the file. Whatever reads it goes by its bytes, which may be WebP.
const fileOf = (id: string): File => new File(folder(id), `${id}.jpg`)

export const sizeOfFile = async (uri: string): Promise<number> => new File(uri).size

export async function stageFile(id: string, uri: string): Promise<void> {
  folder(id).create({ idempotent: true })
  await new File(uri).move(fileOf(id))
}

export const stagedUri = async (id: string): Promise<string> => fileOf(id).uri

export async function deleteStagedFile(id: string): Promise<void> {
  if (fileOf(id).exists) fileOf(id).delete()
}

/** The account's. A link's go with its drafts. */
export async function eraseStagedFiles(): Promise<void> {
  if (folder().exists) folder().delete()
}
