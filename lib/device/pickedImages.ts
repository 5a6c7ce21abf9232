import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator'

/** The address from which to decode a picked image. */
export const decodableUri = async (uri: string): Promise<string> => uri

/**
 * Gives the format to save in. JPEG turns what is transparent black, and a phone cannot paint a
 * ground under an image, so any that may need one goes as WebP and the server paints it.
 */
export const protectTransparency = (
  uri: string,
  _context: ImageManipulatorContext,
  _size: { width: number; height: number }
): SaveFormat => (/\.(jpe?g|hei[cf])$/i.test(uri) ? SaveFormat.JPEG : SaveFormat.WEBP)
