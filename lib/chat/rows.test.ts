import { rowsOf } from './rows'

const viewpoint = { userId: 'me', readUpTo: 1, now: Date.parse('2027-01-07T09:00+05:30') }

const messagesAt = (...lines) =>
  lines.map(([senderId, time], index) => ({
    senderId,
    clientId: `c${index}`,
    position: index + 1,
    sentAt: new Date(`2027-01-${time}+05:30`).toISOString(),
    readAt: null
  }))

test('days turn at midnight in India, and a group ends with the day, the sender or a pause', () => {
  const messages = messagesAt(
    ['me', '05T23:58'],
    ['me', '05T23:59'],
    ['me', '06T00:00'],
    ['them', '06T00:01'],
    ['them', '06T05:31']
  )
  const rows = rowsOf(messages, [{ clientId: 'queued' }], viewpoint)
  expect(rows.map(({ opensDay, grouped, state }) => [opensDay, grouped, state])).toEqual([
    ['2027-01-05', false, 'read'],
    [undefined, true, 'sent'],
    ['2027-01-06', false, 'sent'],
    [undefined, false, 'received'],
    [undefined, false, 'received'],
    ['2027-01-07', false, 'sending']
  ])
})

test('a stored message shows once while still queued, and only the sender’s own copy counts', () => {
  const messages = messagesAt(['me', '07T08:00'], ['them', '07T08:01'])
  const rows = rowsOf(messages, [{ clientId: 'c0' }, { clientId: 'c1' }], viewpoint)
  expect(rows.map(({ key }) => key)).toEqual(['me:c0', 'them:c1', 'me:c1'])
})
