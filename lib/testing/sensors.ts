import { camera, location } from './permissions'

const cancelled = async () => ({ canceled: true, assets: null })

/** What the camera and the GPS give, once the app is allowed to use them. */
export const takePicture = jest.fn(cancelled)
export const findFix = jest.fn()

/** expo-image-picker, on a phone that has yet to be asked. */
export const imagePicker = {
  getCameraPermissionsAsync: camera.get,
  requestCameraPermissionsAsync: camera.request,
  launchCameraAsync: jest.fn(camera.guarding(takePicture)),
  launchImageLibraryAsync: jest.fn(cancelled),
  getPendingResultAsync: jest.fn(async () => null)
}

/** The same for expo-location. */
export const locator = {
  Accuracy: {},
  getForegroundPermissionsAsync: location.get,
  requestForegroundPermissionsAsync: location.request,
  getCurrentPositionAsync: location.guarding(findFix)
}
