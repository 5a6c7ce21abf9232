import fc from 'fast-check'

import { ticketWith } from '@/lib/testing/tickets'

import { jobCardOf } from './jobCard'

const sender = { name: 'Meera Manager', phone: '+919000000004' }

test('a job card says what, where, when and whom to call, and nothing private', () => {
  const ticket = ticketWith({
    repairAt: '2027-01-09T12:30:00.000Z',
    entryHours: { from: '17:00', to: '21:00' },
    partsCost: 125_000,
    events: [{ note: 'Pay no more than 500', private: true }]
  })
  expect(jobCardOf(ticket, sender).split('\n')).toEqual([
    'Job #7: Plumbing (normal)',
    'The kitchen tap drips all night',
    '',
    'Sunrise PG · Room 204',
    '12, 5th Cross, Bengaluru 560095',
    'https://www.google.com/maps/search/?api=1&query=12.9352,77.6245',
    '',
    'Come at: Sat 9 Jan, 6:00 pm',
    'Entry: Call before coming. Prefers 5:00 pm to 9:00 pm',
    'Contact: Meera Manager, +91 90000 00004'
  ])
})

test('a phone number in the description stays behind, however it is spaced', () => {
  const gaps = fc.array(fc.constantFrom('', '', ' ', '-', '.', ' - '), {
    minLength: 10,
    maxLength: 10
  })
  fc.assert(
    fc.property(fc.constantFrom('', '0', '+91', '+91 ', '91-'), gaps, (prefix, spacing) => {
      const typed = prefix + [...'9845012345'].map((digit, at) => spacing[at] + digit).join('')
      const card = jobCardOf(
        ticketWith({ description: `Tap 2 drips. Call ${typed} first.` }),
        sender
      )
      expect(card).toMatch(/Tap 2 drips\. Call [ .-]*\[number removed\] first\./)
    }),
    { seed: 20270106 }
  )
})

test('a follow-up’s card has the complaint, without a number written in another script', () => {
  const events = [{ note: 'Same. Call ९८४५० १२३४५' }]
  expect(jobCardOf(ticketWith({ followUpOfId: 'ticket-6', events }), sender)).toContain(
    'Not fixed last time: Same. Call [number removed]'
  )
})
