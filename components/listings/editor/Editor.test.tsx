import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { uploadPhoto } from '@/contract/media'
import { geocodeAddress } from '@/contract/places'
import { createProperty, updateProperty } from '@/contract/properties'
import { getVisitSettings } from '@/contract/visits'
import { setAsideKey } from '@/lib/forms/edits'
import { saveDraft } from '@/lib/offline/drafts'
import { photoWith, refusal, renderScreen, server, signInAs, willPick } from '@/lib/testing'
import { listingWith, visitSettingsWith } from '@/lib/testing/listings'
import { at, farAppointment } from '@/lib/testing/visits'

import { Editor } from './Editor'

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }))
const open = (listing?) => renderScreen(<Editor listing={listing} />, { as: 'owner' })

const FLAT = {
  Title: 'Sunny 2 BHK',
  'Monthly rent': '15,000',
  'Street address': '4, Temple Road',
  City: 'Pune',
  'PIN code': '411045'
}

function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text)
  }
}

beforeEach(() => {
  server.on(geocodeAddress, {
    match: { lat: 18.56, lng: 73.78, precision: 'area', label: 'Baner, Pune', warning: null }
  })
  server.on(createProperty, listingWith())
})

test('the first step names each mistake beside its field', async () => {
  await open()
  fill({ ...FLAT, Title: ' ', 'Monthly rent': '15,00', 'PIN code': '4110' })
  await press('Next')
  expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
    'Enter a title',
    'Enter an amount in rupees, such as 15,000',
    'Enter a 6-digit PIN code'
  ])
})

test('a failed upload loses nothing, and the draft is there on coming back', async () => {
  const first = await open()
  server.on(uploadPhoto, refusal(503, 'Storage is down'))
  fill(FLAT)
  await press('Next')
  willPick('library', 'front.jpg')
  await press('Choose photos')
  await screen.findByRole('button', { name: 'Retry photo 1' })
  first.unmount()

  server.on(uploadPhoto, photoWith('front'))
  await open()
  await press('Next')
  await press('Save listing')
  await screen.findByText('Your listing is live')
  expect(server.callsTo(createProperty)).toMatchObject([
    {
      title: 'Sunny 2 BHK',
      rentMonthly: 1_500_000,
      deposit: 0,
      lat: 18.56,
      photos: ['/media/front']
    }
  ])
})

test('an address that cannot be placed asks for the pin', async () => {
  server.on(geocodeAddress, { match: null })
  await open()
  fill(FLAT)
  await press('Next')
  await press('Draft', 'radio')
  await press('Save listing')
  await screen.findByText('Step 1 of 2 · Details')
  expect(await screen.findByText(/Tap the map to place the pin/)).toBeOnTheScreen()
  expect(server.callsTo(createProperty)).toEqual([])
})

test('an edit keeps the owner’s pin, and shows a refusal beside its field', async () => {
  const message = 'The bookings need more beds than that.'
  server.on(updateProperty, refusal(409, 'Refused', { bedrooms: message }))
  await open(listingWith({ type: 'pg', bedrooms: 12 }))
  fill({ Beds: '3' })
  await press('Next')
  await press('Save listing')

  expect(await screen.findByText(message)).toBeOnTheScreen()
  expect(screen.getByLabelText('Beds')).toHaveDisplayValue('3')
  expect(server.callsTo(updateProperty)).toEqual([{ id: listingWith().id, bedrooms: 3 }])
})

test('visiting hours must run forwards, and narrowing them warns of visits left outside', async () => {
  server.on(updateProperty, listingWith())
  server.on(
    getVisitSettings,
    visitSettingsWith({ collisions: [{ ...farAppointment(at('19:00')), cause: 'outside_hours' }] })
  )
  await open(listingWith())
  await press('Next')
  await press(/^Visits from/)
  await press('8:00 pm', 'radio')
  expect(await screen.findByText('Visiting hours must end after they start')).toBeOnTheScreen()

  await press(/^Visits from/)
  await press('11:00 am', 'radio')
  await press('Save listing')
  await screen.findByText('Saved, with 1 confirmed visit outside the new hours')
  expect(server.callsTo(updateProperty)).toEqual([{ id: listingWith().id, slotStart: '11:00' }])
})

test('discarding a draft returns to the saved listing', async () => {
  const first = await open(listingWith())
  fill({ Title: 'Second thoughts' })
  first.unmount()

  await open(listingWith())
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second thoughts')
  await press('Discard')
  await press('Yes, discard')
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunny 2 BHK')
})

const photos = (...ids) =>
  ids.map((id) => ({
    id,
    url: `/media/${id}`,
    thumbUrl: `/media/${id}/thumb`,
    width: 8,
    height: 6
  }))

async function saveEdit() {
  server.on(updateProperty, listingWith())
  await press('Next')
  await press('Save listing')
  await screen.findByText('Listing saved')
  const [{ id, ...sent }] = server.callsTo(updateProperty)
  return sent
}

test('a new street address keeps the owner’s pin', async () => {
  await open(listingWith())
  fill({ 'Street address': '5, Temple Road' })
  expect(await saveEdit()).toEqual({ address: '5, Temple Road', lat: 18.561, lng: 73.781 })
})

test('an abandoned edit says what it holds, and undoes no later save', async () => {
  const first = await open(listingWith())
  fill({ Title: 'Second thoughts', Deposit: '1' })
  first.unmount()

  await open(listingWith({ rentMonthly: 2_200_000, deposit: 500_000 }))
  expect(screen.getByText('Not saved yet: title.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('22,000')
  expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('5,000')
  expect(await saveEdit()).toEqual({ title: 'Second thoughts' })
})

test('an open editor follows a save made elsewhere, except where the owner is typing', async () => {
  await open(listingWith())
  fill({ Title: 'Mine' })
  screen.rerender(<Editor listing={listingWith({ title: 'Theirs', rentMonthly: 2_200_000 })} />)
  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('22,000')
  expect(await saveEdit()).toEqual({ title: 'Mine' })
})

test('a whole-form draft of 0.2.0 is offered, and undoes nothing unless it is brought back', async () => {
  await signInAs('owner')
  const { id, type, deposit } = listingWith()
  saveDraft(setAsideKey(`listing:${id}`), { type, deposit, title: 'Old', rentMonthly: 900_000 })
  saveDraft(
    `photos:listing:${id}`,
    photos('b', 'a').map((uploaded) => ({ ...uploaded, uploaded }))
  )
  await open(listingWith({ rentMonthly: 2_200_000, photos: photos('a', 'b', 'added') }))
  expect(screen.getByText(/^It differs in: title, rent\./)).toBeOnTheScreen()
  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('22,000')

  await press('Bring it back')
  expect(await saveEdit()).toEqual({
    title: 'Old',
    rentMonthly: 900_000,
    photos: ['/media/b', '/media/a', '/media/added']
  })
})

test('discarding a new listing empties its rent', async () => {
  const first = await open()
  fill(FLAT)
  first.unmount()
  await open()
  await press('Discard')
  await press('Yes, discard')
  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('')
})

test('a photo that is removed stays removed', async () => {
  await open(listingWith({ photos: photos('a', 'b') }))
  await press('Next')
  await press('Remove photo 1')
  await press('Previous')
  expect(await saveEdit()).toEqual({ photos: ['/media/b'] })
})

test('a draft’s new photo goes beside those saved since, and brings back none deleted since', async () => {
  server.on(uploadPhoto, photoWith('mine'))
  const first = await open(listingWith({ photos: photos('kept', 'deleted') }))
  await press('Next')
  willPick('library', 'front.jpg')
  await press('Choose photos')
  await waitFor(() => expect(server.callsTo(uploadPhoto)).toHaveLength(1))
  first.unmount()

  await open(listingWith({ photos: photos('kept', 'added') }))
  expect(screen.getByText('Not saved yet: photos.')).toBeOnTheScreen()
  expect(await saveEdit()).toEqual({ photos: ['/media/kept', '/media/mine', '/media/added'] })
})

test('an unreadable nightly rate that is out of sight stops nothing', async () => {
  await open()
  fill(FLAT)
  await press('Mansion', 'radio')
  fill({ 'Nightly rate': '5k' })
  await press('Flat', 'radio')
  await press('Next')
  await press('Draft', 'radio')
  await press('Save listing')
  await screen.findByText('Listing saved')
  expect(server.callsTo(createProperty)).toMatchObject([{ type: 'flat', nightlyRate: null }])
})

test('beds are read in any Indian script, and half a bed is named', async () => {
  await open(listingWith({ type: 'pg', bedrooms: 8 }))
  fill({ Beds: '1.5' })
  await press('Next')
  await screen.findByText('Give a whole number')
  fill({ Beds: '१२' })
  expect(await saveEdit()).toEqual({ bedrooms: 12 })
})
