import { expect, it } from 'vitest'

import { MAX_SHEET_MEGABYTES, MEGABYTE } from '@/contract/imports'

import { addListing } from '../../testing/listings'
import { csv, importSheet, residentRows, workbook } from '../../testing/sheets'
import { useServer } from '../../testing/use-server'

const server = useServer()

async function ownerOfPg(beds, title = 'Sri Sai PG') {
  const owner = await server.person('owner')
  const addPg = async (fields) =>
    (await addListing(server, owner, { type: 'pg', bedrooms: beds, ...fields })).id
  const propertyId = await addPg({ title })
  const residents = async () => (await owner.get('/residents?limit=100')).items
  return { owner, propertyId, addPg, residents }
}

const outcomes = ({ rows }) => rows.map(({ outcome }) => outcome)

const MIXED = csv([
  ['Name', 'Phone', 'Room', 'DOJ', 'Leaving'],
  ['Asha Rao', '9845012345', '101', '05/03/26', ''],
  ['Bala', '9.84501E+09', '101', '', ''],
  ['Chitra', '+91 98450 12345', '102', '', ''],
  ['Deepa', '9900054321', '102', '1 Jan 2026', '1 Dec 2026'],
  ['Esha', '9900054322', '', '', '30/06/2027'],
  ['Farah', '9900054323', '', '', '']
])

it('previews without a trace, and then enters the good rows as the preview said', async () => {
  const { owner, propertyId, residents } = await ownerOfPg(2)
  const preview = await importSheet(owner, MIXED, { propertyId, dryRun: true })
  expect(preview.rows[0]).toMatchObject({
    line: 2,
    name: 'Asha Rao',
    phone: '+919845012345',
    room: '101',
    startDate: '2026-03-05',
    endDate: null
  })
  const problems = [
    null,
    expect.stringContaining('last digits are lost'),
    'The same number as Asha Rao in row 2',
    'Last day: This day has already passed',
    null,
    expect.stringMatching(/bed/)
  ]
  expect(preview.rows.map(({ problem }) => problem)).toEqual(problems)
  expect(await residents()).toEqual([])

  const done = await importSheet(owner, MIXED, { propertyId })
  expect(done.rows.map(({ problem }) => problem)).toEqual(problems)
  expect(await residents()).toMatchObject([
    { name: 'Asha Rao', room: '101', startDate: '2026-03-05', endDate: null, accepted: false },
    { name: 'Esha', room: null, startDate: '2027-01-06', endDate: '2027-06-30' }
  ])
})

it('reads fixes in place of cells, and leaves out what it is told to', async () => {
  const { owner, residents } = await ownerOfPg(9)
  const fixes = [
    { line: 2, leaveOut: true },
    { line: 3, phone: '98450 19999' },
    { line: 5, endDate: '' },
    { line: 7, startDate: 'soon' }
  ]
  const report = await importSheet(owner, MIXED, { fixes })
  expect(outcomes(report)).toEqual(['left_out', 'added', 'added', 'added', 'added', 'problem'])
  expect(report.rows[5].unread).toMatchObject([{ field: 'startDate', text: 'soon' }])
  expect((await residents()).map(({ name }) => name)).toEqual(['Bala', 'Chitra', 'Deepa', 'Esha'])
})

it('adds no one twice, when the sheet comes again, grown, or several times at once', async () => {
  const { owner, residents } = await ownerOfPg(20)
  const sheet = await workbook({ PG: residentRows(5) })
  const reports = await Promise.all([1, 2, 3].map(() => importSheet(owner, sheet)))
  expect(reports.flatMap(outcomes).filter((outcome) => outcome === 'added')).toHaveLength(5)
  const grown = await importSheet(owner, csv(residentRows(6)))
  expect(outcomes(grown)).toEqual([...Array(5).fill('listed'), 'added'])
  expect(await residents()).toHaveLength(6)
})

it('gives a repeat with the same key the first answer', async () => {
  const { owner } = await ownerOfPg(2)
  const send = () => importSheet(owner, csv(residentRows(1)), {}, { 'idempotency-key': 'one' })
  expect([outcomes(await send()), outcomes(await send())]).toEqual([['added'], ['added']])
})

it('sends each row to the property that it names, among those that the sender manages', async () => {
  const { owner, propertyId, addPg } = await ownerOfPg(5, 'Sri Sai PG for Men')
  const annexe = await addPg({ title: 'Sri Sai Annexe' })
  const sheet = csv([
    ['Name', 'Phone', 'PG Name'],
    ...['sri sai pg for men', 'Annexe', 'Sri Sai', 'Lotus', ''].map((place, index) => [
      'Asha',
      9845012340 + index,
      place
    ])
  ])
  const placesFor = async (person) =>
    (await importSheet(person, sheet, { dryRun: true })).rows.map(
      (row) => row.problem ?? row.propertyId
    )
  const unknown = (name) => `None of your properties is called “${name}”`
  expect(await placesFor(owner)).toEqual([
    propertyId,
    annexe,
    'More than one of your properties is called “Sri Sai”',
    unknown('Lotus'),
    'Choose the property'
  ])

  const manager = await server.person('staff', { ownerId: owner.id, manages: [annexe] })
  expect(await placesFor(manager)).toEqual([
    unknown('sri sai pg for men'),
    annexe,
    annexe,
    unknown('Lotus'),
    annexe
  ])
  const fixes = [{ line: 2, propertyId }]
  expect((await importSheet(manager.try, sheet, { fixes })).status).toBe(404)
})

it('answers alike for numbers with and without an account', async () => {
  const { owner } = await ownerOfPg(9)
  const people = await Promise.all(
    ['tenant', 'owner', 'staff', null].map((role) =>
      server.person(role, role === 'staff' ? { ownerId: owner.id } : {})
    )
  )
  const phones = [server.newPhone(), ...people.map(({ phone }) => phone)]
  const { rows } = await importSheet(owner, csv(phones.map((phone) => ['Asha', phone])))
  const shown = rows.map((row) => ({ ...row, line: 0, phone: '' }))
  expect(shown).toEqual(phones.map(() => ({ ...shown[0], outcome: 'added' })))
})

it.for([
  ['too large a file', Buffer.alloc(MAX_SHEET_MEGABYTES * MEGABYTE + 1, 'a'), {}, 413, /5 MB/],
  ['fixes that are not JSON', MIXED, { fixes: '[{' }, 400, /JSON/],
  ['a fix that cannot be stored', MIXED, { fixes: [{ line: 2, room: 'a\0' }] }, 400, /unreadable/],
  ['unknown columns', MIXED, { columns: 'rent:B' }, 400, /name:B/],
  ['an unknown tab', MIXED, { tab: 'June' }, 400, /tab/]
])('refuses %s, and enters no one', async ([, bytes, options, status, message]) => {
  const { owner, residents } = await ownerOfPg(9)
  expect(await importSheet(owner.try, bytes, options)).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(message) } }
  })
  expect(await residents()).toEqual([])
})

it('keeps going when an overlong cell is cut through an emoji', async () => {
  const { owner } = await ownerOfPg(9)
  const sheet = csv([...residentRows(1), [2, `${'a'.repeat(199)}😀`, 9900054321]])
  const report = await importSheet(owner, sheet, {}, { 'idempotency-key': 'one' })
  expect(outcomes(report)).toEqual(['added', 'problem'])
})
