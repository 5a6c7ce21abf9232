const oneDecimal = (value: number): number => Math.round(value * 10) / 10

/** "25 min", "3.5 h", "2.1 days", or a dash when nothing was measured. */
export function formatWait(seconds: number | null): string {
  if (seconds === null) return '–'
  const minutes = Math.round(seconds / 60)
  if (minutes < 60) return `${minutes} min`
  const hours = oneDecimal(minutes / 60)
  return hours < 48 ? `${hours} h` : `${oneDecimal(hours / 24)} days`
}
