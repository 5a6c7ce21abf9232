/** Stands still at `start` until it is moved. Without a start it keeps pace with real time. */
export function movableClock(start?: string | Date) {
  const base = start ? () => new Date(start).getTime() : () => Date.now()
  let offset = 0
  return {
    now: () => new Date(base() + offset),
    set: (instant) => void (offset = new Date(instant).getTime() - base()),
    advance: (milliseconds) => void (offset += milliseconds)
  }
}
