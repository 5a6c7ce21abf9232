import { z } from 'zod'

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/

export const isLoopback = (url: string): boolean => LOOPBACK.test(new URL(url).hostname)

export const required = (what: string) =>
  z.string({ error: ({ input }) => (input === undefined ? `is missing: ${what}` : undefined) })

export const urlWith = (schemes: string[], what: string) =>
  required(what).refine(
    (url) => URL.canParse(url) && schemes.some((each) => url.startsWith(each)),
    {
      error: `must start with ${schemes.join(' or ')}`,
      abort: true
    }
  )

export const webUrl = (what: string) => urlWith(['https://', 'http://'], what)

export const secureUrl = (what: string) =>
  webUrl(what).refine(
    (url) => url.startsWith('https') || isLoopback(url),
    'must start with https://, unless it is on this machine'
  )

export const withoutEndSlash = (url: string): string => url.replace(/\/+$/, '')

export const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`
  return z.coerce.number<string>(error).int(error).min(min, error).max(max, error)
}
