import { z } from 'zod'

import { MAX_PAISE } from './money'
import { isBlank, parseCount, readDigits } from './typed'

// PostgreSQL stores neither NUL nor, in JSON, half of a surrogate pair.
const UNSTORABLE = /[\u0000\uD800-\uDFFF]/u

/** Typed text, trimmed. Invisible marks alone count as blank. `label` names it in messages, as in "Enter a reason". */
export const text = (label: string, { min = 1, max }: { min?: number; max: number }) =>
  z
    .string({ error: `Enter ${label}` })
    .overwrite((typed) => (isBlank(typed) ? '' : typed.trim()))
    .min(min, min > 1 ? `Write at least ${min} characters` : `Enter ${label}`)
    .max(max, `Keep it to ${max.toLocaleString('en-IN')} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable characters')

/** Text that may be left out. Blank reads as null; absent stays undefined. */
export const optionalText = (max: number) =>
  text('some text', { min: 0, max })
    .transform((value) => value || null)
    .nullish()

/** Digits in any Indian script, grouped or not, which must then match `pattern`. */
export const digits = (pattern: RegExp, message: string) =>
  z.string(message).max(100, message).transform(readDigits).pipe(z.string().regex(pattern, message))

export const postalCode = digits(/^[1-9]\d{5}$/, 'Enter a 6-digit PIN code')

/** A whole number, given as a number or as it was typed. Pipe it into its limits. */
export const count = (message: string) =>
  z.union([z.number(), z.string().transform(parseCount)], message).pipe(z.int(message))

export const id = z.guid('This is not a valid id').toLowerCase()
export const idParams = z.object({ id })

const isThisCentury = (value: string) => value.startsWith('20')
const CENTURY_MESSAGE = 'Pick a date between 2000 and 2099'

/** A day in India, as YYYY-MM-DD. */
export const day = z.iso
  .date('Give a real date as YYYY-MM-DD')
  .refine(isThisCentury, CENTURY_MESSAGE)

export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Give a month as YYYY-MM')

export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time as HH:mm')

/** An instant in a request. Responses use `z.date()`. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Give a time in ISO 8601, such as 2027-01-09T04:30:00Z' })
  .refine(isThisCentury, CENTURY_MESSAGE)
  .transform((value) => new Date(value))

export const paise = z
  .int('Give the amount in whole paise')
  .min(0, 'The amount cannot be negative')
  .max(MAX_PAISE, 'That amount is too large')

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()], 'Give true or false')

/** A comma-separated list in a query string. */
export const commaList = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .transform((list) => list.split(',').flatMap((entry) => entry.trim() || []))
    .pipe(z.array(item).max(50) as z.ZodType<z.output<Item>[], string[]>)

/** The answer of a call that has nothing to return. */
export const done = z.object({ ok: z.literal(true) })
