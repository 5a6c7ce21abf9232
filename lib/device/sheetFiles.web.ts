import { blobAt } from './upload.web'

export const fileWithText = (text: string): string => URL.createObjectURL(new Blob([text]))

export const releaseFile = (uri: string): void => URL.revokeObjectURL(uri)

/** A browser stops reading a picked file once it is saved again, as it may be during the preview. */
export async function keepPicked(uri: string): Promise<string> {
  const bytes = await (await blobAt(uri)).arrayBuffer()
  releaseFile(uri)
  return URL.createObjectURL(new Blob([bytes]))
}
