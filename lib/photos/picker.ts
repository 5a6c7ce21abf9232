import * as ImagePicker from 'expo-image-picker'

import { readyToHandOver } from '@/lib/device/handOver'

export type PhotoSource = 'camera' | 'library'

const urisIn = (result: ImagePicker.ImagePickerResult): string[] =>
  result.assets?.map((asset) => asset.uri) ?? []

/** The library needs no permission: the system's picker hands over only what was chosen. */
export async function pickImages(source: PhotoSource, limit: number): Promise<string[] | 'denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'denied'
  }
  await readyToHandOver()
  return urisIn(
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit
        })
  )
}

/** What was picked while Android had closed the app to free memory. */
export async function interruptedImages(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync()
  return result && 'assets' in result ? urisIn(result) : []
}
