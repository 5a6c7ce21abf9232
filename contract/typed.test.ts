import fc from 'fast-check'
import { expect, it } from 'vitest'

import { oneTimeCode, personName } from './accounts'
import { identifier, phone } from './contacts'
import { count, optionalText, postalCode } from './fields'
import { parseRupees } from './money'

const SCRIPTS =
  'latn arab arabext deva beng guru gujr orya tamldec telu knda mlym tibt limb lepc olck mtei fullwide'
const MARKS = [...'\u200B\u200C\u200D\u200E\u200F\u202A\u202C\u2060\u2066\u2069\uFE0D\uFE0F\uFEFF']

/** The text in one script's digits, as ICU writes them, with invisible marks anywhere. */
const asPasted = (text: string) =>
  fc
    .tuple(
      fc.constantFrom(...SCRIPTS.split(' ')),
      fc.array(fc.constantFrom('', ...MARKS), { minLength: 30, maxLength: 30 })
    )
    .map(([numberingSystem, marks]) => {
      const { format } = new Intl.NumberFormat('en', { numberingSystem })
      const written = [...text.replace(/\d/g, (digit) => format(Number(digit))), '']
      return written.map((character, index) => marks[index] + character).join('')
    })

const beds = count('Give a whole number')

it.each([
  ['(+91) 98450 12367', phone.parse, '+919845012367'],
  ['098450\u201112367', identifier.parse, '+919845012367'],
  ['Asha7@Example.com ', identifier.parse, 'asha7@example.com'],
  ['012 789', oneTimeCode.parse, '012789'],
  ['560 034', postalCode.parse, '560034'],
  ['₹ 1,50,000.50', parseRupees, 15_000_050],
  [' 12', beds.parse, 12]
])('reads %j in any script and through any invisible mark', (text, read, meant) => {
  fc.assert(fc.property(asPasted(text), (typed) => void expect(read(typed)).toBe(meant)))
})

it.each(['1.5', '1 2', '-3', '2²', '12 beds', '', 1.5])(
  'does not guess at the count %j',
  (typed) => {
    expect(beds.safeParse(typed).error?.issues[0].message).toBe('Give a whole number')
  }
)

it.each([...MARKS, ' \u200D \u3164', '\u{E0020}\u{E0100}\u17B4\u0007'])(
  'takes %j alone as blank',
  (typed) => {
    expect(personName.safeParse(typed).error?.issues[0].message).toBe('Enter a name')
    expect(optionalText(80).parse(typed)).toBeNull()
  }
)

it.each(['र्\u200Dया', 'അവന്\u200D', '👩\u200D🔧 ४'])('keeps the name %j as written', (name) => {
  expect(personName.parse(` ${name} `)).toBe(name)
})
