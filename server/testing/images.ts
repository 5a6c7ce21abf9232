import sharp from 'sharp'

export const plainImage = ({ width = 64, height = 48, background = '#3b82f6' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })

export const jpeg = (options?) => plainImage(options).jpeg().toBuffer()
