import clamp from 'lodash/clamp'

import { FULL_DAY, SLOT_TIMES, type DayHours, type Hours } from '@/contract/visits'

const EDGES = [...SLOT_TIMES, FULL_DAY.to]

/** The HH:mm some half hours away, within the visiting day. */
export const shiftTime = (time: string, steps: number): string =>
  EDGES[clamp(EDGES.indexOf(time) + steps, 0, EDGES.length - 1)] ?? time

/** The widest break that leaves a slot on each side, unless there is no room for one. */
export function breakBounds(hours: Hours): Hours | undefined {
  const [from, to] = [shiftTime(hours.from, 1), shiftTime(hours.to, -1)]
  return from < to ? { from, to } : undefined
}

const between = (time: string, min: string, max: string): string =>
  time < min ? min : time > max ? max : time

/** The break is moved or cut to fit inside the hours, so the result is always valid. */
export function withBreak({ from, to }: Hours, pause: Hours | undefined): DayHours {
  const bounds = breakBounds({ from, to })
  if (!pause || !bounds) return { from, to }
  const start = between(pause.from, bounds.from, shiftTime(bounds.to, -1))
  return { from, to, break: { from: start, to: between(pause.to, shiftTime(start, 1), bounds.to) } }
}
