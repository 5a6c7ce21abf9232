import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

/** Keys are made by the server and never come from a request. */
export interface Storage {
  put(key: string, bytes: Buffer): Promise<void>
  get(key: string): Promise<Buffer | null>
  remove(key: string): Promise<void>
}

export function folderStorage(folder: string): Storage {
  // The first two characters spread millions of files over 256 folders.
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key)
  return {
    async put(key, bytes) {
      await mkdir(dirname(pathOf(key)), { recursive: true })
      await writeFile(pathOf(key), bytes, { flush: true })
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null
        throw error
      }),
    remove: (key) => rm(pathOf(key), { force: true })
  }
}
