import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { readTyped } from '@/contract/typed'

import { addHousehold } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

const SAME = [
  ['Meter 97933', '97933'],
  ['Meter 97933', '९७९३३'],
  ['मीटर ९७९३३', '7933'],
  ['Ring 98450 12345', '9845012345'],
  ['Flats 204/205', '205'],
  ['Paid Rs 2,400', '2400'],
  ["Mr D'Souza's tap", 'D’Souza'],
  ['Mr D’Souza', "d'souza"],
  ['The Wi-Fi is down', 'wifi'],
  ['The wifi is down', 'Wi‑Fi'],
  ['The A.C. drips', 'A/C'],
  ['The kitchen tap', 'tap,kitchen'],
  ['Near the CAFÉ', 'cafe'],
  ['दरवा\u091C\u093Cा', 'दरवा\u095Bा'],
  ['दरवा\u095Bा', 'दरवाजा'],
  ['ಫ್ಯಾನ್\u200Cಗೆ', 'ಫ್ಯಾನ್ಗೆ'],
  ['दुसर्\u200Dया', 'दुसर्या'],
  ['दुस\u0931्या', 'दुसर्\u200Dया'],
  ['ഫാ\u0D7B', 'ഫാന്\u200D']
]
const DIFFERENT = [
  ['Flat 1204', '204'],
  ['पानी नहीं', 'पनी'],
  ['At apartments', 'tap']
]

test('search finds text however it was typed, and nothing that is not there', async () => {
  const { owner, report } = await addHousehold(server)
  for (const pair of [...SAME, ...DIFFERENT]) {
    const { id } = await report({ description: `${pair[0]} is wrong`, room: null })
    const { items } = await owner.get(`/tickets?q=${encodeURIComponent(pair[1])}`)
    expect(
      items.some((each) => each.id === id),
      pair.join(' by ')
    ).toBe(SAME.includes(pair))
  }
})

test('search folds names, rooms and numbers too, and follows a changed room', async () => {
  const { owner, tenant, report } = await addHousehold(server)
  const { id } = await report()
  await tenant.patch('/me', { name: "Anne-Marie D'Souza" })
  await owner.patch(`/tickets/${id}`, { room: '३०७' })
  const finds = async (typed) =>
    (await owner.get(`/tickets?q=${encodeURIComponent(typed)}`)).items.length

  for (const typed of ['annemarie D’Souza', '307', '#१', '\u200F1']) {
    expect(await finds(typed), typed).toBe(1)
  }
  expect(await finds('204')).toBe(0)
})

const folded = async (words) =>
  (await server.ctx.db.execute(sql`select fold_for_search(${words}) as words`)).rows[0].words

test('search reads every digit that a form reads', async () => {
  const digits = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code))
    .filter((character) => /^\d$/.test(readTyped(character)))
    .join('')
  expect(digits.length).toBeGreaterThan(100)
  expect(await folded(digits)).toBe(readTyped(digits))
})

test('composed and decomposed text fold alike', async () => {
  const letter = fc.oneof(
    fc.integer({ min: 0x20, max: 0x17f }),
    fc.integer({ min: 0x900, max: 0xd4d })
  )
  await fc.assert(
    fc.asyncProperty(fc.array(letter), async (codes) => {
      const words = String.fromCharCode(...codes)
      expect(await folded(words.normalize('NFC'))).toBe(await folded(words.normalize('NFD')))
    })
  )
})
