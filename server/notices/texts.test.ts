import { readFileSync } from 'node:fs'

import fc from 'fast-check'
import { expect, it } from 'vitest'

import { ticketCategories } from '@/contract/ticket-categories'

import { packagePath } from '../paths'
import { pathOfShortLink, shortLink } from './links'
import { longestText, placeName, smsText, templateOf, textKinds } from './texts'

/** The characters of GSM 03.38's default alphabet that take one place each. */
const GSM_7 = /^[\w @£$¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,./:;<=>?¡ÄÖÑÜ§¿äöñüà-]*$/
const [BRAND, ORIGIN] = ['Rental Platform', 'https://residents.sunrise-homes.co.in']

it('fits one SMS, whatever the values', () => {
  const facts = fc.record({
    kind: fc.constantFrom(...textKinds),
    link: fc.uuid().map((id) => shortLink(ORIGIN, { type: 'visit', id })),
    at: fc.date({ min: new Date('2026-01-01'), max: new Date('2099-01-01'), noInvalidDate: true }),
    ticketCategory: fc.constantFrom(...ticketCategories),
    ticketNumber: fc.integer({ min: 1, max: 9_999_999 }),
    count: fc.integer({ min: 1 }),
    propertyTitle: fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, size: 'large' }),
      fc.lorem({ maxCount: 12 })
    )
  })
  fc.assert(
    fc.property(facts, (each) => {
      const text = smsText(BRAND, each)
      expect(text).toMatch(GSM_7)
      expect(text.length).toBeLessThanOrEqual(longestText(BRAND, each.link))
      expect(longestText(BRAND, each.link)).toBeLessThanOrEqual(160)
    }),
    { numRuns: 1000 }
  )
})

it.each([
  ['Sunrise PG', 'Sunrise PG'],
  ['Sri Lakshmi Women’s PG & Hostel, Koramangala', 'Sri Lakshmi Womens PG'],
  ['Café Rêve 🌸 {link} evil.example', 'Cafe Reve link evil'],
  ['ಶ್ರೀ ಲಕ್ಷ್ಮಿ ಪಿಜಿ 2', 'your property']
])('names the place “%s” as “%s”', (title, name) => expect(placeName(title)).toBe(name))

it('has every template printed in the docs, and no other', () => {
  const page = readFileSync(packagePath('docs/sms.md'), 'utf8')
  const room = 160 - longestText('', shortLink('', { type: 'visit', id: '0'.repeat(32) }))
  expect(page).toContain(`leaves ${room} characters`)
  const printed = [...page.matchAll(/^\| `(\w+)` +\| `(\{brand\}.*?)` +\|/gm)]
  expect(printed.map(([, kind, template]) => [kind, template])).toEqual(
    textKinds.map((kind) => [kind, templateOf(kind)])
  )
})

it('links to its record with at most 30 characters after a fixed start', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.constantFrom('ticket', 'visit'), (id, type) => {
      const [start, token] = shortLink(ORIGIN, { type, id }).split('?t=')
      expect(start).toBe(`${ORIGIN}/l`)
      expect(token).toMatch(/^[\w-]{1,29}[A-Za-z]$/)
      expect(pathOfShortLink(token)).toBe(`/${type}s/${id}`)
    })
  )
})

it.each(['', 'n', 'tshort', 't//evil.example/aaaaaaaa'])(
  'opens the list for the link “%s”',
  (token) => expect(pathOfShortLink(token)).toBe('/notifications')
)
