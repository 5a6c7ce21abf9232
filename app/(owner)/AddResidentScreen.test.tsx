import { screen, userEvent } from '@testing-library/react-native'

import { listOwnProperties } from '@/contract/properties'
import { inviteResident } from '@/contract/residents'
import { renderScreen, server } from '@/lib/testing'
import { invitation, pageWith } from '@/lib/testing/invitations'
import { listingWith } from '@/lib/testing/listings'
import { residentWith } from '@/lib/testing/residents'

import AddResidentScreen from './AddResidentScreen'

const pg = listingWith({ id: '5b0f6d2e-3f0b-4c57-9d3a-0c1e2f3a4b5c', title: 'Sunrise PG' })
const draft = listingWith({ id: 'draft', title: 'Half-written flat', status: 'draft' })

test('asks for a listing when the owner has only drafts', async () => {
  server.on(listOwnProperties, pageWith(draft))
  await renderScreen(<AddResidentScreen />, { as: 'owner' })

  expect(await screen.findByText('Add the property first')).toBeOnTheScreen()
})

test('finds a property on a later page, and keeps it for the next resident', async () => {
  server.on(listOwnProperties, ({ cursor }) =>
    cursor ? pageWith(pg) : { items: [draft], nextCursor: 'next' }
  )
  server.on(inviteResident, { ...invitation(), ...residentWith({ name: 'Meera' }) })
  await renderScreen(<AddResidentScreen />, { as: 'owner' })

  await userEvent.paste(await screen.findByLabelText('Name'), 'Meera')
  await userEvent.paste(screen.getByLabelText('Phone number'), '91609 12345')
  await userEvent.press(screen.getByRole('button', { name: 'Add resident' }))

  expect(await screen.findByText('Meera is added')).toBeOnTheScreen()
  expect(server.callsTo(inviteResident)).toMatchObject([
    { propertyId: pg.id, name: 'Meera', endDate: null }
  ])
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('')
  expect(screen.getByRole('button', { name: 'Property: Sunrise PG' })).toBeOnTheScreen()
})
