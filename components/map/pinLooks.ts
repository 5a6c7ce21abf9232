import sortBy from 'lodash/sortBy'

import { colors, shadows, sizes } from '@/constants/theme'
import type { MapPin } from '@/lib/map/surface'

// These styles are written so that both React Native and the DOM can read them.
const BUBBLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 22,
  boxShadow: shadows.raised
} as const

export const PIN_TEXT = { fontSize: 13, fontWeight: '700' } as const

/** A pin is small, and the clear box around it takes the thumb. */
export const PIN_TARGET = {
  alignItems: 'center',
  justifyContent: 'center',
  minWidth: sizes.touchTarget + 4,
  height: sizes.touchTarget + 4
} as const

export const HERE_DOT = {
  ...BUBBLE,
  width: 20,
  height: 20,
  borderWidth: 3,
  borderColor: colors.white,
  backgroundColor: colors.link
} as const

export interface PinLook {
  text: string
  /** What a screen reader says. */
  label: string
  isSelected: boolean
  color: string
  bubble: Record<string, string | number>
}

const priceLook = (price: string, isSelected: boolean): PinLook => ({
  text: price,
  label: price,
  isSelected,
  color: colors.ink,
  bubble: {
    ...BUBBLE,
    height: 30,
    paddingLeft: 10,
    paddingRight: 10,
    borderWidth: 1,
    borderColor: isSelected ? colors.ink : colors.outline,
    backgroundColor: isSelected ? colors.lamp : colors.white
  }
})

function clusterLook(count: number, isSelected: boolean): PinLook {
  const diameter = count < 10 ? 36 : count < 100 ? 40 : 44
  return {
    text: String(count),
    label: `${count} listings`,
    isSelected,
    color: isSelected ? colors.ink : colors.white,
    bubble: {
      ...BUBBLE,
      width: diameter,
      height: diameter,
      borderWidth: 2,
      borderColor: isSelected ? colors.ink : colors.white,
      backgroundColor: isSelected ? colors.lamp : colors.ink
    }
  }
}

function stopLook(stops: MapPin[], isSelected: boolean): PinLook {
  const { bubble, ...look } = clusterLook(1, isSelected)
  const { width, ...shape } = bubble
  return {
    ...look,
    text: stops.map(({ stop }) => stop).join(', '),
    label: stops.map(({ stop, label }) => `Stop ${stop}, ${label}`).join('. '),
    bubble: { ...shape, minWidth: width ?? 0, paddingLeft: 8, paddingRight: 8 }
  }
}

/** The numbered pins, in order. */
export const routeThrough = (pins: readonly MapPin[]): MapPin[] =>
  sortBy(
    pins.filter(({ stop }) => stop),
    'stop'
  )

/** Dashed, since it is the straight way and not the road. */
export const ROUTE_LINE = { color: colors.ink, width: 3, dashes: [6, 8] }

/** For one pin, or for several that are drawn as one. */
export function lookOf(pins: MapPin[], selectedId?: string | null): PinLook {
  const isSelected = pins.some(({ id }) => id === selectedId)
  const [first, second] = pins
  if (first?.stop) return stopLook(routeThrough(pins), isSelected)
  return first && !second
    ? priceLook(first.label, isSelected)
    : clusterLook(pins.length, isSelected)
}

export const MARKER = {
  label: 'Property pin',
  width: 36,
  height: 46,
  outline: 'M18 44.5C14 38 2 29 2 18a16 16 0 1 1 32 0c0 11-12 20-16 26.5Z',
  house: 'M18 9.5l-8.5 7.5H12v8h4v-5h4v5h4v-8h2.5Z'
} as const
