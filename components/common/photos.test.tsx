import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import * as Linking from 'expo-linking'

import { uploadPhoto } from '@/contract/media'
import { usePhotoDraft } from '@/hooks/common/usePhotoDraft'
import { stagedUri } from '@/lib/device/stagedFiles'
import { readDraft, saveDraft } from '@/lib/offline/drafts'
import {
  clearDraft,
  countPreparing,
  pickIntoDraft,
  preparingChanged,
  resumeInterruptedPick
} from '@/lib/photos/photoDraft'
import { openedLinks, photoWith, refusal, renderScreen, server, willPick } from '@/lib/testing'
import { askPerson } from '@/lib/testing/permissions'
import { takePicture } from '@/lib/testing/sensors'

import { PhotoPicker } from './PhotoPicker'

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))

const Form = () => <PhotoPicker label="Photos" draft={usePhotoDraft('form', { max: 2 })} />
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const drafted = () => readDraft('photos:form')
const allUploaded = () => waitFor(() => expect(drafted().every((each) => each.uploaded)).toBe(true))

it('shrinks the longer side to 1,600, enlarges nothing, and stops at the limit', async () => {
  await renderScreen(<Form />)
  willPick('library', '3000x4000.jpg', '640x480.jpg', 'third.jpg')
  await press('Choose photos')
  await screen.findByText('You can add up to 2 photos')
  await allUploaded()
  expect(drafted()).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 640, height: 480 }
  ])
})

it('never saves what may be transparent as a JPEG, which would turn it black', async () => {
  await renderScreen(<Form />)
  willPick('library', 'plan.png', 'room.JPEG')
  await press('Choose photos')
  await screen.findByText('2 of 2')
  await allUploaded()
  const formats = drafted().map(async ({ id }) => new File(await stagedUri(id)).text())
  expect(await Promise.all(formats)).toEqual(['webp', 'jpeg'])
})

it('keeps photos that were still being prepared out of a draft that was discarded', async () => {
  await renderScreen(<Form />)
  const slot = { key: 'form', max: 2, existing: [] }
  const stop = preparingChanged.listen(() => countPreparing('form') === 1 && clearDraft(slot))
  willPick('library', 'one.jpg', 'two.jpg')
  await act(() => pickIntoDraft(slot, 'library'))
  stop()
  expect(drafted()).toBeUndefined()
  expect(screen.getByText('Up to 2')).toBeOnTheScreen()
})

it.each([
  ['a new record', [], 0],
  ['a saved record', [{ id: 'old', url: '/media/old' }], 2]
])('keeps a photo added while the answer for %s was awaited', async (_name, existing, saved) => {
  const Probe = jest.fn(() => null)
  const Holder = () => <Probe {...usePhotoDraft('form', { max: 5, existing })} />
  const run = (name, ...args) => act(async () => Probe.mock.lastCall[0][name](...args))
  async function add() {
    willPick('library', 'a.jpg')
    await run('add', 'library')
  }
  const hasFile = async ({ id }) => new File(await stagedUri(id)).exists
  await renderScreen(<Holder />)
  await add()
  await run('upload')
  await add()
  await allUploaded()
  const [sent, added] = drafted().slice(-2)

  await run('clearSent')
  expect(drafted().slice(saved)).toEqual([added])
  expect([await hasFile(sent), await hasFile(added)]).toEqual([false, true])
  await run('upload')
  await run('clearSent')
  expect(drafted()).toBeUndefined()
})

it('keeps a photo whose upload failed, and shows the progress of its Retry', async () => {
  server.on(uploadPhoto, refusal(500))
  await renderScreen(<Form />)
  willPick('camera', 'leak.jpg')
  await press('Take photo')
  await screen.findByRole('button', { name: 'Retry photo 1' })

  let finish
  server.on(uploadPhoto, () => new Promise((resolve) => (finish = resolve)))
  await press('Retry photo 1')
  await screen.findByLabelText('Uploading photo 1')
  await act(async () => finish(photoWith('1')))
  await allUploaded()
  expect(screen.queryByLabelText(/Uploading|Retry/)).toBeNull()
})

it('offers Settings when the camera is denied', async () => {
  askPerson.mockReturnValue(false)
  await renderScreen(<Form />)
  await press('Take photo')
  await press('Open Settings')
  expect(Linking.openSettings).toHaveBeenCalled()
})

it('puts the photo in its form after the app was closed behind the camera', async () => {
  takePicture.mockReturnValueOnce(new Promise(() => {}))
  await renderScreen(<Form />)
  await press('Take photo')
  saveDraft('open-picker', { ...readDraft('open-picker'), link: '/tickets/new' })

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///a.jpg' }] })
  await act(resumeInterruptedPick)
  await allUploaded()
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen()
  expect(openedLinks()).toEqual(['/tickets/new'])
})
