import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'

import { editResident, getResident, inviteResident, listResidents } from '@/contract/residents'
import { listSites } from '@/contract/tickets/endpoints'
import { residentsApi } from '@/lib/api/residents'
import { wholeList } from '@/lib/residents/kept'
import { store } from '@/lib/store'
import { openedLinks, refusal, renderScreen, server, setNetwork, signInAs } from '@/lib/testing'
import { invitation } from '@/lib/testing/invitations'
import { residentsPage, residentWith } from '@/lib/testing/residents'
import { HOME, pageWith } from '@/lib/testing/tickets'

import ResidentScreen from './ResidentScreen'
import ResidentsScreen from './ResidentsScreen'

const button = (name) => screen.findByRole('button', { name })
const press = async (name) => userEvent.press(await button(name))

const meera = residentWith()
const kavya = residentWith({
  id: 'resident-2',
  name: 'Kavya Rao',
  phone: '+919845012345',
  room: '301',
  accepted: false
})
const imran = residentWith({
  id: 'resident-3',
  name: 'Imran Khan',
  propertyId: 'listing-2',
  propertyTitle: 'Lake View'
})

describe('the list', () => {
  const open = (params = {}) => renderScreen(<ResidentsScreen />, { as: 'owner', params })
  const search = (words) => userEvent.paste(screen.getByLabelText(/^Search by/), words)

  beforeEach(() => {
    const sites = [meera, imran].map((each) => ({ id: each.propertyId, title: each.propertyTitle }))
    server.on(listSites, pageWith(...sites.map((site) => ({ ...HOME, ...site }))))
    server.on(listResidents, ({ accepted, q }) =>
      accepted || q ? residentsPage(kavya) : residentsPage(meera, kavya, imran)
    )
  })

  it('names each property once, and words a message for whoever has not joined', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
    await open()
    expect(await screen.findAllByRole('heading', { name: 'Sunrise PG' })).toHaveLength(1)
    expect(screen.getByRole('heading', { name: 'Lake View' })).toBeOnTheScreen()

    await userEvent.press(screen.getByRole('radio', { name: 'Not joined, 1' }))
    await press('Send Kavya Rao a message')

    const [own] = share.mock.calls.map(([{ message }]) => message)
    expect(own).toMatch(/Kavya Rao.*Sunrise PG.*\+91 98450 12345/)
    expect(await button('Share join link')).toBeOnTheScreen()
    expect(screen.queryByText('Meera Pillai')).toBeNull()
  })

  it('searches for a room as the list writes it, and keeps the whole list’s counts', async () => {
    await open()
    await search('Room 301')
    await waitFor(() => expect(screen.queryByText('Meera Pillai')).toBeNull())
    await screen.findByText('Kavya Rao')
    expect(server.callsTo(listResidents).at(-1)).toMatchObject({ q: '301' })
    expect(screen.getByRole('radio', { name: 'All, 3' })).toBeOnTheScreen()
  })

  it('leads to the entries that found no bed', async () => {
    const bedless = { ...kavya, hasBed: false, status: 'failed' }
    server.on(listResidents, ({ hasBed }) =>
      hasBed ? residentsPage(bedless) : residentsPage(meera, bedless)
    )
    await open()
    await press('See who')
    expect(await screen.findByText('Room 301 · No bed')).toBeOnTheScreen()
    expect(screen.queryByText('Meera Pillai')).toBeNull()
  })

  it.each([
    ['listing-1', '98450 12', 'Kavya Rao', 0],
    ['listing-2', 'khan 9160', 'Imran Khan', 1]
  ])(
    'offline, opens %s from the kept list and finds “%s”',
    async (propertyId, words, name, cutShortNotes) => {
      server.on(listResidents, { ...residentsPage(meera, kavya, imran), nextCursor: 'more' })
      await signInAs('owner')
      await store.dispatch(
        residentsApi.endpoints.residents.initiate(wholeList(), { subscribe: false })
      )
      await setNetwork(false)
      await open({ propertyId })
      await search(words)

      await waitFor(() => expect(screen.getAllByLabelText(/^Call /)).toHaveLength(1))
      expect(screen.getByText(name)).toBeOnTheScreen()
      expect(screen.queryAllByText(/^Only the start/)).toHaveLength(cutShortNotes)
    }
  )
})

describe('a resident', () => {
  async function open(resident, position = 'owner') {
    const as = position === 'manager' ? { role: 'staff', manages: 'all' } : position
    server.on(getResident, resident)
    await renderScreen(<ResidentScreen />, { as, params: { id: resident.id } })
    await screen.findByText(resident.name)
  }
  const CHANGES = ['Room', 'Stay', 'Name and number', 'Booking', 'New ticket', 'End stay']
  const offers = (name) => screen.queryByRole('button', { name: new RegExp(`^${name}`) })

  it.each([
    ['has joined', 'owner', {}, ['Room', 'Stay', 'Booking', 'New ticket', 'End stay']],
    ['has joined', 'manager', {}, ['Room', 'Stay', 'New ticket', 'End stay']],
    [
      'has not joined',
      'owner',
      { accepted: false },
      ['Room', 'Stay', 'Name and number', 'New ticket', 'End stay']
    ],
    ['paid in the app', 'manager', { source: 'app' }, ['Room', 'New ticket']],
    ['has left', 'manager', { status: 'completed', hasBed: false }, []]
  ])('who %s offers the %s only what can be done', async (_name, as, fields, expected) => {
    await open(residentWith(fields), as)
    expect(CHANGES.filter(offers)).toEqual(expected)
  })

  it('leads to their tickets and their room’s', async () => {
    await open(meera)
    await press('Their tickets')
    await press('All tickets for Room 204')
    expect(openedLinks()).toEqual([
      '/tickets/history?residentId=resident-1',
      '/tickets/history?propertyId=listing-1&room=204'
    ])
  })

  it('keeps a corrected number that is refused, and sends nothing else', async () => {
    const message = 'Another resident already has this number'
    server.on(editResident, refusal(409, message, { phone: message }))
    await open({ ...kavya, declined: true })
    await press('Correct the number')
    await userEvent.paste(screen.getByLabelText('Phone number'), '91609 12345')
    await press('Save')

    expect(await screen.findAllByText(message)).not.toHaveLength(0)
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('91609 12345')
    expect(server.callsTo(editResident)).toEqual([{ id: kavya.id, phone: '91609 12345' }])
  })

  it('is invited again with their room and dates as they are', async () => {
    const stay = { propertyId: '5b0f6d2e-3f0b-4c57-9d3a-0c1e2f3a4b5c', endDate: '2027-06-30' }
    server.on(inviteResident, { ...invitation(), ...kavya })
    await open({ ...kavya, ...stay, declined: true })
    await press(/invite again/)
    await screen.findByText('Kavya Rao is invited again')
    expect(server.callsTo(inviteResident)).toMatchObject([
      { ...stay, phone: kavya.phone, room: '301', startDate: kavya.startDate }
    ])
  })

  it('can lose their last day', async () => {
    server.on(editResident, meera)
    await open({ ...meera, endDate: '2027-06-30' })
    await press(/^Stay/)
    await press('Remove the last day')
    await press('Save')
    await waitFor(() =>
      expect(server.callsTo(editResident)).toEqual([{ id: meera.id, endDate: null }])
    )
  })
})
