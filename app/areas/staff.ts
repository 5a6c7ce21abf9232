import type { Area } from './types'

export const staffArea: Area = { screens: [] }
