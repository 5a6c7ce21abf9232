import writeWorkbook from 'write-excel-file/node'

type Cell = string | number | Date | null

interface Poster {
  post(path: string, body: FormData, headers?: object): Promise<unknown>
}

const cellOf = (value: Cell) => (value instanceof Date ? { value, format: 'dd/mm/yyyy' } : value)

/** An .xlsx file, from each tab's name and its rows of text, numbers, dates and nulls. */
export const workbook = (tabs: Record<string, Cell[][]>): Promise<Buffer> =>
  writeWorkbook(
    Object.entries(tabs).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => row.map(cellOf))
    }))
  ).toBuffer()

export const csv = (rows: Cell[][], delimiter = ','): Buffer =>
  Buffer.from(rows.map((row) => row.join(delimiter)).join('\r\n'))

/** A header and `count` people, three to a room. */
export const residentRows = (count: number, firstPhone = 9_845_000_001): Cell[][] => [
  ['S.No', 'Tenant Name', 'Mobile No.', 'Room No', 'DOJ', 'Rent'],
  ...Array.from({ length: count }, (_, index) => [
    index + 1,
    `Resident ${index + 1}`,
    firstPhone + index,
    101 + Math.floor(index / 3),
    '05/03/26',
    8500
  ])
]

/** `options` holds the call's query, and its `fixes`. */
export function importSheet(
  client: Poster,
  bytes: Buffer | string,
  options = {},
  headers?: object
) {
  const { fixes, ...query } = options as Record<string, string>
  const form = new FormData()
  form.set('file', new Blob([Buffer.from(bytes)]), 'residents')
  if (fixes) form.set('fixes', typeof fixes === 'string' ? fixes : JSON.stringify(fixes))
  return client.post(`/residents/import?${new URLSearchParams(query)}`, form, headers)
}
