import { DAY, HOUR, MINUTE } from '@/contract/time'

import { duePhrase, waitingPhrase } from './phrases'

const NOW = Date.parse('2027-01-06T04:00:00Z')

test.each([
  [5_000, 'Due in 1 min'],
  [0, 'Overdue by 1 min'],
  [-59 * MINUTE, 'Overdue by 59 min'],
  [59.9 * MINUTE, 'Due in 1 h'],
  [216 * MINUTE, 'Due in 3 h 35 min'],
  [4 * HOUR - 5_000, 'Due in 4 h'],
  [2 * DAY - 5_000, 'Due in 2 days'],
  [7 * DAY - 5_000, 'Due in 7 days'],
  [-3 * DAY, 'Overdue by 3 days']
])('a due time %d ms away reads "%s"', (away, phrase) => {
  expect(duePhrase({ status: 'assigned', dueAt: new Date(NOW + away).toISOString() }, NOW)).toBe(
    phrase
  )
})

test('only the person who is waited for reads "you", and a group names its resident', () => {
  const on = (waitingOn, more = {}) => ({ waitingOn, reportCount: 0, ...more })
  expect(waitingPhrase(on('tenant'), 'tenant', '2027-01-08')).toBe(
    'Waiting for you, expected Fri 8 Jan'
  )
  expect(waitingPhrase(on('tenant'), 'owner')).toBe('Waiting for the tenant')
  expect(waitingPhrase(on('owner'), 'owner')).toBe('Waiting for you')

  expect(waitingPhrase(on('owner'), 'staff')).toBe('Waiting for the owner')

  const reports = [
    on('tenant', { id: 'a', tenantName: 'Asha' }),
    on(null, { id: 'b', tenantName: 'Bilal' })
  ]
  expect(waitingPhrase(on('tenant', { reportCount: 2, reports }), 'staff')).toBe('Waiting for Asha')
  expect(waitingPhrase(on('tenant', { reportCount: 2 }), 'staff')).toBe('Waiting for a resident')
})
