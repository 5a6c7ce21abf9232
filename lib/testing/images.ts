import { File, Paths } from 'expo-file-system'

let saved = 0

function imageOf(size) {
  return {
    ...size,
    release() {},
    async saveAsync({ format }) {
      const file = new File(Paths.cache, `manipulated-${++saved}.jpg`)
      file.write(format)
      return { ...size, uri: file.uri }
    }
  }
}

/** Reads an image's size from its name, such as `file:///3000x4000.jpg`. */
export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate(uri) {
      const [, width = 800, height = 600] = /(\d+)x(\d+)/.exec(uri) ?? []
      let size = { width: Number(width), height: Number(height) }
      return {
        resize: (next) => (size = next),
        renderAsync: async () => imageOf(size),
        release() {}
      }
    }
  }
}
