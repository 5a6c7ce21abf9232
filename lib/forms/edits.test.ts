import fc from 'fast-check'

import { changedFields, editsOf, stillStanding } from './edits'

const value = fc.constantFrom(null, 0, 1, false, true, 'a', ['a'], { from: '09:00' })
const record = fc.record({ one: value, two: value, three: value })

test('a restored draft sends a field only if the person changed it and nobody has since', () => {
  fc.assert(
    fc.property(record, record, record, (opened, typed, savedSince) => {
      const stored = JSON.parse(JSON.stringify(editsOf(typed, opened) ?? {}))
      const sent = changedFields(
        { ...savedSince, ...stillStanding(stored, savedSince) },
        savedSince
      )
      const mine = Object.keys(typed).filter(
        (name) => typed[name] !== opened[name] && savedSince[name] === opened[name]
      )
      expect(sent).toEqual(Object.fromEntries(mine.map((name) => [name, typed[name]])))
    }),
    { seed: 1 }
  )
})
