import { nanoid } from '@reduxjs/toolkit'
import { File, Paths } from 'expo-file-system'

/** Gives the uri of a new file that holds the text. */
export function fileWithText(text: string): string {
  const file = new File(Paths.cache, `pasted-${nanoid()}.txt`)
  file.create()
  file.write(text)
  return file.uri
}

/** Gives a uri that outlasts changes to the original. The picker has already made a copy. */
export const keepPicked = async (uri: string): Promise<string> => uri

export function releaseFile(uri: string): void {
  const file = new File(uri)
  if (file.exists) file.delete()
}
