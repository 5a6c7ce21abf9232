import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'

import { importResidents } from '@/contract/imports'
import { getOutcome } from '@/contract/system'
import { listSites } from '@/contract/tickets/endpoints'
import { openedLinks, refusal, renderScreen, server, setNetwork } from '@/lib/testing'

import ImportResidentsScreen from './ImportResidentsScreen'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const PG = '00000000-0000-4000-8000-000000000001'
const LOST = 'Its last digits are lost'
const asha = {
  line: 2,
  name: 'Asha Rao',
  phone: '+919845012345',
  room: '101',
  startDate: null,
  endDate: null,
  propertyId: PG,
  outcome: 'ready',
  problem: null,
  unread: [],
  note: null
}
const bala = { ...asha, line: 3, name: 'Bala', phone: '+919900054321' }
const balaUnread = {
  ...bala,
  phone: null,
  outcome: 'problem',
  problem: LOST,
  unread: [{ field: 'phone', text: '9.9E+09', problem: LOST }]
}
const reportOf = (...rows) => ({
  rows,
  columns: [
    { letter: 'A', heading: 'Name', example: 'Asha Rao', field: 'name' },
    { letter: 'B', heading: 'Mobile', example: '9845012345', field: 'phone' },
    { letter: 'C', heading: 'Stays in', example: '101', field: null }
  ],
  skipped: [],
  tabs: [],
  tab: null
})

let uploads
const lastUpload = () => {
  const [url, { parameters }] = uploads.mock.calls.at(-1)
  return { url, fixes: JSON.parse(parameters.fixes), file: uploads.mock.contexts.at(-1) }
}
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

async function pick(size = 10) {
  const file = new File(Paths.cache, 'picked.csv')
  file.create({ overwrite: true })
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ name: 'PG.csv', uri: file.uri, size, lastModified: 1 }]
  })
  await press('Choose a file')
  return file
}

beforeEach(async () => {
  uploads = jest.spyOn(File.prototype, 'upload').mockClear()
  const site = {
    id: PG,
    title: 'Sri Sai PG',
    room: null,
    emergencyContacts: [],
    commonFaults: [],
    notices: []
  }
  server.on(listSites, { items: [site], nextCursor: null })
  server.on(importResidents, reportOf(asha, balaUnread))
  await renderScreen(<ImportResidentsScreen />, { as: 'owner' })
})

it('sends a fix with the file, and brings it back when the same file is picked again', async () => {
  const file = await pick()
  await press(/Bala/)
  fireEvent.changeText(await screen.findByLabelText('Phone'), '99000 54321')
  server.on(importResidents, reportOf(asha, bala))
  await press('Save')
  await screen.findByText('2 of 2 rows ready')
  const fixes = [{ line: 3, phone: '99000 54321', leaveOut: false }]
  expect(lastUpload()).toMatchObject({ fixes, url: expect.stringContaining('dryRun=true') })

  await press('Back')
  expect(file.exists).toBe(false)
  await pick()
  await screen.findByText('2 of 2 rows ready')
  expect(lastUpload().fixes).toEqual(fixes)
})

it('reads pasted rows, with the columns that the owner corrects', async () => {
  await press('Paste rows')
  fireEvent.changeText(screen.getByLabelText('Rows from your spreadsheet'), 'Asha\t9845012345')
  await press('Read the rows')
  await press(/^Columns/)
  await press('Room: Not in the sheet')
  await press(/^Stays in/)
  await press('Use these columns')
  await waitFor(() => expect(uploads).toHaveBeenCalledTimes(2))
  const { url, file } = lastUpload()
  expect(decodeURIComponent(url)).toContain('columns=name:A,phone:B,room:C')
  expect(await file.text()).toBe('Asha\t9845012345')
})

it('adds the good rows, and stays for those still to fix', async () => {
  await pick()
  await screen.findByText('1 of 2 rows ready')
  server.on(importResidents, reportOf({ ...asha, outcome: 'added' }, balaUnread))
  await press('Add 1 resident')
  await screen.findByText('1 resident added')
  expect(screen.getByText(LOST)).toBeOnTheScreen()
  expect(openedLinks()).toEqual([])
})

it('learns what became of an import whose reply was lost', async () => {
  await pick()
  await screen.findByText('1 of 2 rows ready')
  uploads.mockRejectedValueOnce(new Error('Network request failed'))
  server.on(getOutcome, { state: 'done', answer: reportOf({ ...asha, outcome: 'added' }) })
  await press('Add 1 resident')
  await waitFor(() => expect(openedLinks()).toEqual([`/residents?propertyId=${PG}`]))
})

it('says why a file is refused, and waits for a connection', async () => {
  await pick(6 * 2 ** 20)
  await screen.findByText(/over 5 MB/)
  expect(uploads).not.toHaveBeenCalled()

  server.on(importResidents, refusal(400, 'That file is not a sheet'))
  const file = await pick()
  await screen.findByText('That file is not a sheet')
  expect(file.exists).toBe(false)

  await setNetwork(false)
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled()
})
