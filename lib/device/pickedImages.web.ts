import { SaveFormat } from 'expo-image-manipulator'

import { JPEG_END_MARKER } from '@/contract/media'

import type * as phone from './pickedImages'

/** Chromium leaves the last rows of a JPEG blank without its end marker. A second is ignored. */
export async function decodableUri(uri: string): Promise<string> {
  const file = await (await fetch(uri)).blob()
  if (file.type !== 'image/jpeg') return uri
  return URL.createObjectURL(new Blob([file, JPEG_END_MARKER], { type: file.type }))
}

/** JPEG turns what is transparent black, and Safari cannot write WebP, so white goes under it. */
export const protectTransparency: typeof phone.protectTransparency = (_uri, context, size) => {
  context.extent({ ...size, backgroundColor: 'white' })
  return SaveFormat.JPEG
}
