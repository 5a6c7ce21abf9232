import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { uploadPhoto } from '@/contract/media'
import { geocodeAddress } from '@/contract/places'
import { createProperty, updateProperty } from '@/contract/properties'
import { getVisitSettings } from '@/contract/visits'
import { refusal, renderScreen, server, willPick } from '@/lib/testing'
import { listingWith } from '@/lib/testing/listings'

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
  server.on(geocodeAddress, { match: { lat: 18.56, lng: 73.78, precision: 'area' } })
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

  server.on(uploadPhoto, { id: 'front', url: '/media/front' })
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
  expect(screen.getAllByText(/Tap the map to place the pin/)).toHaveLength(2)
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
  expect(server.callsTo(updateProperty)).toMatchObject([{ bedrooms: 3, lat: 18.561, lng: 73.781 }])
})

test('visiting hours must run forwards, and narrowing them warns of visits left outside', async () => {
  server.on(updateProperty, listingWith())
  server.on(getVisitSettings, { collisions: [{ id: 'visit-1' }] })
  await open(listingWith())
  await press('Next')
  await press(/^Visits from/)
  await press('8:00 pm', 'radio')
  expect(await screen.findByText('Visiting hours must end after they start')).toBeOnTheScreen()

  await press(/^Visits from/)
  await press('11:00 am', 'radio')
  await press('Save listing')
  await screen.findByText('Saved, with 1 confirmed visit outside the new hours')
  expect(server.callsTo(updateProperty)).toMatchObject([{ slotStart: '11:00', slotEnd: '20:00' }])
})

test('discarding a draft returns to the saved listing', async () => {
  const first = await open(listingWith())
  fill({ Title: 'Second thoughts' })
  first.unmount()

  await open(listingWith())
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second thoughts')
  await press('Discard and start again')
  await press('Discard')
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunny 2 BHK')
})
