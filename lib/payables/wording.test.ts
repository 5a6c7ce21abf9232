import { statementOf } from './wording'

const at = '2027-01-05T19:00:00Z'
const job = { category: 'plumbing', propertyTitle: 'Sunrise PG', completedAt: at }

it('states what is unpaid, job by job, without undone payments', () => {
  const statement = statementOf({
    ownerName: 'Vikram',
    now: at,
    payable: { name: 'Ravi', earned: 250_000, paid: 120_000, due: 130_000 },
    jobs: [
      { ...job, number: 9, earned: 80_000, due: 80_000 },
      { ...job, number: 7, earned: 70_000, due: 50_000 },
      { ...job, number: 2, earned: 100_000, due: 0 }
    ],
    payments: [
      { amount: 999, paidAt: at, undoneAt: at },
      { amount: 120_000, paidAt: at, reference: 'Cash', undoneAt: null }
    ]
  })
  expect(statement).toBe(`Statement for Ravi
From Vikram, 6 Jan 2027

Jobs to pay
• Plumbing #9, Sunrise PG, 6 Jan 2027: ₹800
• Plumbing #7, Sunrise PG, 6 Jan 2027: ₹500 left of ₹700

Latest payments
• 6 Jan 2027: ₹1,200 (Cash)

All work: ₹2,500
Paid: ₹1,200
Balance: ₹1,300 due`)
})

it('sums up the unpaid jobs that have not been read', () => {
  const payable = { name: 'Ravi', earned: 90_000, paid: 0, due: 90_000 }
  const jobs = [{ ...job, number: 9, earned: 80_000, due: 80_000 }]
  expect(statementOf({ ownerName: 'Vikram', now: at, payable, jobs, payments: [] })).toContain(
    '• Earlier jobs: ₹100'
  )
})
