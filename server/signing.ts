import { createHmac, timingSafeEqual } from 'node:crypto'

/** `purpose` keeps a signature made for one use from passing as another. */
export const sign = (secret: string, purpose: string, ...parts: (string | number)[]): string =>
  createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('base64url')

export function equalInConstantTime(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)]
  return left.length === right.length && timingSafeEqual(left, right)
}
