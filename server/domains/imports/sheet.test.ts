import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { describe, expect, it } from 'vitest'

import { MAX_SHEET_ROWS } from '@/contract/imports'

import { csv, residentRows, workbook } from '../../testing/sheets'
import { recogniseColumns } from './headings'
import { readRows } from './rows'
import { readSheet } from './sheet'

const HEADER = ['Tenant Name', 'Mobile No.', 'Room No', 'DOJ']
const PEOPLE = [
  ['Asha Rao', '9845012345', '101', '05/03/26'],
  ['सुरेश कुमार', '99000 54321', 'G-2', '5 Apr 2026']
]
const CLEAN = [
  ['Asha Rao', '+919845012345', '101', '2026-03-05', null],
  ['सुरेश कुमार', '+919900054321', 'G-2', '2026-04-05', null]
]

async function rowsOf(bytes, choices?) {
  const { rows } = await readSheet(Buffer.from(bytes), choices)
  return readRows(rows, [], { properties: [], defaultId: 'home' })
}
const read = async (bytes, choices?) =>
  (await rowsOf(bytes, choices)).map((row) => [
    row.name,
    row.phone,
    row.room,
    row.startDate,
    row.problem
  ])

async function editedWorkbook(edit) {
  const files = unzipSync(await workbook({ PG: [HEADER, ['Asha Rao', 9845012345]] }))
  const path = 'xl/worksheets/sheet1.xml'
  return Buffer.from(zipSync({ ...files, [path]: strToU8(edit(strFromU8(files[path]))) }))
}

describe('a sheet as people keep it', () => {
  it('gives the same rows whatever stands around them, and whatever parts the cells', async () => {
    const clutter = fc.record({
      above: fc.subarray([
        ['Sri Sai PG, tenant list'],
        [],
        ['Owner', 'Ph 9000012345'],
        ['Name of PG']
      ]),
      between: fc.subarray([[], ['', '', '', ''], ['First floor'], HEADER, ['Vacant', '', '103']]),
      below: fc.subarray([['Total', '2'], ['', '', 'Grand total'], [' ']]),
      delimiter: fc.constantFrom(',', ';', '\t'),
      encoding: fc.constantFrom(['', 'utf8'], ['\uFEFF', 'utf8'], ['\uFEFF', 'utf16le'])
    })
    await fc.assert(
      fc.asyncProperty(clutter, async ({ above, between, below, delimiter, encoding }) => {
        const rows = [...above, HEADER, PEOPLE[0], ...between, PEOPLE[1], ...below]
        const bytes = Buffer.from(encoding[0] + csv(rows, delimiter), encoding[1])
        expect(await read(bytes)).toEqual(CLEAN)
        const lines = (await rowsOf(bytes)).map(({ line }) => line)
        expect(lines).toEqual(PEOPLE.map((person) => rows.indexOf(person) + 1))
      })
    )
  })

  it('is read from a workbook’s numbers and dates, in the first tab that has residents', async () => {
    const bytes = await workbook({
      Expenses: [['Milk', 1200]],
      March: [
        ['Sri Sai PG'],
        [],
        [null, ...HEADER],
        [null, 'Asha Rao', 9845012345, 101, new Date('2026-03-05')],
        [null, 'सुरेश कुमार', 919900054321, 'G-2', '5 Apr 2026'],
        [null, 'Total', 2]
      ],
      April: [HEADER, PEOPLE[1]]
    })
    expect(await read(bytes)).toEqual(CLEAN)
    expect(await readSheet(bytes)).toMatchObject({
      rows: [{ line: 4 }, { line: 5 }],
      tab: 'March',
      tabs: ['March', 'April'],
      skipped: [
        { line: 1, text: 'Sri Sai PG' },
        { line: 6, text: 'Total · 2' }
      ]
    })
    expect(await read(bytes, { tab: 'April' })).toEqual([CLEAN[1]])
  })

  it('tells a workbook’s whole number from one that was shortened', async () => {
    const stored = async (number) =>
      (await rowsOf(await editedWorkbook((xml) => xml.replace('9845012345', number))))[0]
    expect((await stored('9.84501234E9')).phone).toBe('+919845012340')
    expect(await stored('9.84501E+09')).toMatchObject({ phone: null, outcome: 'problem' })
  })

  it('is read from pasted rows that have no header', async () => {
    const rows = PEOPLE.map((person, index) => [index + 1, ...person, 8500, '2345 6789 0123'])
    expect(await read(csv(rows, '\t'))).toEqual(CLEAN)
  })

  it('finds names and phones under headings that it does not know', async () => {
    const rows = await read(csv([['Who', 'Call on'], ...PEOPLE.map((row) => row.slice(0, 2))]))
    expect(rows).toEqual(CLEAN.map(([name, phone]) => [name, phone, null, null, null]))
  })

  it('joins a first name to a surname, and repeats the room above for a ditto', async () => {
    const text = 'First Name,Last Name,Phone,Room\nAsha,Rao,9845012345,101\nMani,,9900054321,-do-'
    expect(await rowsOf(text)).toMatchObject([
      { name: 'Asha Rao', room: '101' },
      { name: 'Mani', room: '101' }
    ])
  })

  it('shows a person with no number, or a number with no name, as a problem', async () => {
    const rows = await rowsOf(csv([HEADER, ['Asha Rao', '', 'Guest room'], ['', '9845012345']]))
    expect(rows.map(({ problem }) => problem)).toEqual([
      'The phone number is missing',
      'The name is missing'
    ])
  })

  it('warns of dates that read both ways when another has its month first', async () => {
    const [doubtful] = await rowsOf(csv([HEADER, PEOPLE[0], ['Mani', 9900054321, 1, '03/25/26']]))
    expect(doubtful).toMatchObject({
      startDate: '2026-03-05',
      note: '05/03/26 is read as 5 Mar 2026, but row 3 has the month first'
    })
  })

  it.for([
    'Name,Contact Details,,Room\n,Father,Self,\nAsha,9900012345,9845012345,101',
    'S.No,Tenant,Contact,,Room\n,Name,Self,Father,No\n1,Asha,9845012345,9900012345,101',
    'Name / Father Name,Mobile,Room No & Sharing\nAsha,9845012345,101',
    'Name,Mobile\nRoom 101,\nAsha,9845012345'
  ])('finds the resident’s own name, number and room in %j', async (text) => {
    expect(await read(text)).toEqual([['Asha', '+919845012345', '101', null, null]])
  })

  it('gives a merged room to those who share it, and says so', async () => {
    const rooms = async (...cells) => {
      const people = cells.map((room, index) => [room, 'Asha', 9845012340 + index])
      const rows = await rowsOf(csv([['Room', 'Name', 'Phone'], ...people]))
      return rows.map(({ room, note }) => (note ? `${room}?` : room))
    }
    expect(await rooms('101', '', '102', '')).toEqual(['101', '101?', '102', '102?'])
    expect(await rooms('101', '101', '', '')).toEqual(['101', '101', null, null])
  })

  it('holds back someone marked as having left, until the owner says otherwise', async () => {
    const text = 'Name,Phone,Status\nAsha,9845012345,Vacated\nMani,9900054321,Active'
    const { rows } = await readSheet(Buffer.from(text))
    const outcomes = (fixes) =>
      readRows(rows, fixes, { properties: [], defaultId: 'home' }).map(({ outcome }) => outcome)
    expect(outcomes([])).toEqual(['problem', 'ready'])
    expect(outcomes([{ line: 2, leaveOut: false }])).toEqual(['ready', 'ready'])
  })

  it('skips a title over rows with no header, but not a lone name among them', async () => {
    const rows = await rowsOf('Sri Sai PG\nAsha,9845012345\nBala,\nMani,9900054321')
    expect(rows.map(({ name }) => name)).toEqual(['Asha', 'Bala', 'Mani'])
  })

  it('takes the columns that the owner chose', async () => {
    const text = 'Name,Phone,Other\nAsha,9845012345,9900054321'
    const [row] = await rowsOf(text, { columns: { name: 'A', phone: 'C' } })
    expect(row.phone).toBe('+919900054321')
    await expect(rowsOf(text, { columns: { name: 'A', phone: 'D' } })).rejects.toThrow('column D')
  })
})

it.for([
  [
    "Father's Name,Father Mobile,PG Name,Name of the Tenant,Room Rent,Mob. No.,Room #,D.O.J,D.O.B",
    { property: 2, name: 3, phone: 5, room: 6, startDate: 7 }
  ],
  [
    'Bed No,Room No.,Guest,WhatsApp,Contact Number,Check-in Date,Check-out,Emergency Contact',
    { room: 1, name: 2, phone: 4, startDate: 5, endDate: 6 }
  ],
  [
    'name,phone,room,startDate,end_date,property',
    { name: 0, phone: 1, room: 2, startDate: 3, endDate: 4, property: 5 }
  ],
  ['नाम,मोबाइल नंबर,कमरा नं', { name: 0, phone: 1, room: 2 }]
])('recognises the columns of %s', ([header, columns]) => {
  expect(recogniseColumns(header.split(','))).toEqual(columns)
})

describe('a file that cannot be imported', () => {
  const farCorner = '<row r="1048576"><c r="CV1048576"><v>1</v></c></row></sheetData>'

  it.for([
    ['empty', () => '', 'no rows'],
    ['only a header', () => csv([HEADER]), 'no rows'],
    ['copied from a chat', () => 'Asha 9845012345\nMani 9900054321', 'one column'],
    ['without phones', () => 'Name,Room\nAsha,101', 'phone numbers'],
    [
      'with only parents’ phones',
      () => 'Name,Room,Father Mobile\nAsha,1,9845012345',
      'phone numbers'
    ],
    ['with an open quotation mark', () => 'Name,Phone\n\n"Asha,9845012345\nMani,1', 'Row 3'],
    ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'not a sheet'],
    ['an .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls'],
    ['another zip', () => zipSync({ 'word/document.xml': strToU8('<a/>') }), 'not an Excel'],
    ['cut short', async () => (await workbook({ PG: PEOPLE })).subarray(0, 900), 'damaged'],
    ['one row too long', () => csv(residentRows(MAX_SHEET_ROWS + 1)), '2,000 rows'],
    ['far too long', () => csv(residentRows(60_000)), '2,000 rows'],
    ['a long workbook', () => workbook({ PG: residentRows(3000) }), '2,000 rows'],
    ['huge unpacked', () => editedWorkbook((xml) => xml + ' '.repeat(21 * 2 ** 20)), '20 MB'],
    [
      'vast but nearly empty',
      () => editedWorkbook((xml) => xml.replace('</sheetData>', farCorner)),
      'too many cells'
    ]
  ])('says why, when it is %s', async ([, make, reason]) => {
    await expect(rowsOf(await make())).rejects.toThrow(reason)
  })
})
