import { DAY, HOUR, MINUTE } from '@/contract/time'

import { duePhrase, holdUpPhrase } from './phrases'

const NOW = Date.parse('2027-01-06T04:00:00Z')

test.each([
  [5_000, 'Due in 1 min'],
  [0, 'Overdue by 1 min'],
  [-59 * MINUTE, 'Overdue by 59 min'],
  [47.9 * HOUR, 'Due in 47 h'],
  [-3 * DAY, 'Overdue by 3 days']
])('a due time %d ms away reads "%s"', (away, phrase) => {
  expect(duePhrase({ status: 'assigned', dueAt: new Date(NOW + away).toISOString() }, NOW)).toBe(
    phrase
  )
})

test('only the person who is holding a ticket up reads "you"', () => {
  expect(holdUpPhrase('tenant', 'tenant', '2027-01-08')).toBe('Waiting on you, expected Fri 8 Jan')
  expect(holdUpPhrase('tenant', 'owner')).toBe('Waiting on the tenant')
  expect(holdUpPhrase('owner', 'owner')).toBe('Waiting on you')
})
