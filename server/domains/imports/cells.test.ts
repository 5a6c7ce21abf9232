import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { addDays, formatDay } from '@/contract/time'

import { readDay, readName, readPhone, readRoom } from './cells'

describe('a phone number', () => {
  it.for([
    ...['9845012345', '98450 12345', '098450-12345', '+91 98450 12345', '919845012345'],
    ...['(+91) 9845012345', '9845012345.0', '9,845,012,345', '9,84,50,12,345', "'+919845012345"],
    ...['="09845012345"', '9.845012345E9', '9.19845012345E+11', '९८४५०१२३४५', '\u202A9845012345'],
    ...['Mob. 9845012345', '9845012345 (self)', '98450.12345']
  ])('is read from %s', (cell) => {
    expect(readPhone(cell)).toEqual({ value: '+919845012345' })
  })

  it.for(['/', ' / ', ', ', ',', ';', ' & ', ' or ', '\n', ' ', ' - ', ' (father) '])(
    'is the first of two with %j between them, and says so',
    (gap) => {
      for (const [first, second] of [
        ['9845012345', '9900054321'],
        ['+91 98450 12345', '+91 99000 54321']
      ]) {
        expect(readPhone(first + gap + second)).toEqual({
          value: '+919845012345',
          note: expect.stringContaining('first number')
        })
      }
    }
  )

  it.for(['9.84501E+09', '9.19845E+11', '9,84501E+09', '9.85e9', '1E+10', '9.84501234E+09'])(
    'is never guessed from %s',
    (cell) => {
      expect(readPhone(cell)).toEqual({ value: null, problem: expect.stringContaining('lost') })
    }
  )

  it.for(['984501234', '98450123456', '98450l2345', '98450 / 9900054321', 'ask him', '########'])(
    'is refused, and quoted, when it is %s',
    (cell) => expect(readPhone(cell).problem).toBe(`“${cell}” is not a valid phone number`)
  )
})

describe('a date', () => {
  const patterns = [
    ...['DD/MM/YY', 'D/M/YYYY', 'DD-MM-YYYY', 'DD.MM.YY', 'D MMM YYYY', 'DD-MMM-YY', 'DDMMMYYYY'],
    ...['D[th] MMMM, YYYY', 'MMMM D, YYYY', 'dddd, D MMMM YYYY', "D MMM 'YY", 'YYYY-MM-DD'],
    ...['YYYY/M/D', 'YYYY-MM-DD[T]HH:mm:ss', 'DD/MM/YYYY h:mm A', 'YYYYMMDD']
  ]

  it('is the same day however it is written', () => {
    fc.assert(
      fc.property(fc.nat(12_000), (days) => {
        const day = addDays('2000-01-01', days)
        for (const cell of [...patterns.map((each) => formatDay(day, each)), `${36_526 + days}`]) {
          expect(readDay(cell), cell).toEqual({ value: day })
        }
      })
    )
  })

  it.for(['', '-', 'NA', 'n/a', 'Till date'])('is absent when the cell says %j', (cell) => {
    expect(readDay(cell)).toEqual({ value: null })
  })

  it.for(['31/02/2026', 'Mar 2026', 'Mar-26', '5 March', '05/03', '2026', '5 Mat 2026', 'soon'])(
    'is not made up from %s',
    (cell) => expect(readDay(cell).problem).toContain('not a full date')
  )

  it('is not turned round when its month comes first', () => {
    expect(readDay('03/25/2026').problem).toContain('has the month first')
  })
})

it('keeps a name as written, joiners included, and says when its letters were lost', () => {
  for (const name of ['आशा राव', 'ಸುರೇಶ್\u200Cಕುಮಾರ್', "D'Souza", '=SUM(A1)']) {
    expect(readName(name)).toEqual({ value: name })
  }
  expect(readName('Asha \n Rao').value).toBe('Asha Rao')
  expect(readName('??? ???').problem).toContain('lost')
  expect(readName('Jos\uFFFD').problem).toContain('lost')
})

it('reads a room, and notices one that became a date', () => {
  const values = ['101', '101.0', '१०१', 'G-2', '-'].map((cell) => readRoom(cell).value)
  expect(values).toEqual(['101', '101', '101', 'G-2', null])
  expect(readRoom('2026-02-01').problem).toContain('into a date')
  expect(readRoom('x'.repeat(41)).problem).toContain('40')
})
