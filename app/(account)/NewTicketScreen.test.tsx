import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { Linking } from 'react-native'

import { ResidentEmergency } from '@/components/tickets/emergency/ResidentEmergency'
import { uploadPhoto } from '@/contract/media'
import { getResident, listResidents } from '@/contract/residents'
import { createTicket, listSites } from '@/contract/tickets/endpoints'
import { stagedUri } from '@/lib/device/stagedFiles'
import { keepCopy } from '@/lib/offline/copies'
import { readDraft } from '@/lib/offline/drafts'
import {
  openedLinks,
  refusal,
  renderScreen,
  server,
  setNetwork,
  signInAs,
  willPick
} from '@/lib/testing'
import { residentsPage, residentWith } from '@/lib/testing/residents'
import { HOME, pageWith, ticketWith } from '@/lib/testing/tickets'

import NewTicketScreen from './NewTicketScreen'

const emergencyContacts = [
  { name: 'Meena Rao', phone: '+919000000004', isOwner: false },
  { name: 'Omkar Owner', phone: '+919000000002', isOwner: true }
]
const home = { ...HOME, emergencyContacts }
const flat = { ...HOME, id: HOME.id.replace('aa', 'bb'), title: 'Lake view', room: '3B' }

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }))
const description = () => screen.getByLabelText('What is wrong?')

async function open(sites = [home], options?) {
  server.on(listSites, pageWith(...sites))
  server.on(createTicket, ticketWith())
  await renderScreen(<NewTicketScreen />, options)
}

async function send(label = 'Submit ticket') {
  await press(label)
  await waitFor(() => expect(openedLinks()).toEqual(['/tickets/ticket-7']))
  return server.callsTo(createTicket)[0]
}

describe('a common problem', () => {
  it('fills in the ticket, and suggests a quick check', async () => {
    await open()
    await press('Geyser not heating', 'radio')
    expect(screen.getByText(/give it 15 minutes/)).toBeVisible()
    expect(screen.queryByText(/Call 112/)).toBeNull()
    expect(await send()).toMatchObject({
      category: 'appliance',
      description: 'The geyser is not heating.',
      urgency: 'normal',
      room: '204'
    })
  })

  it('keeps typed words, and a wrong tap leaves no emergency behind', async () => {
    await open()
    fireEvent.changeText(await screen.findByLabelText('What is wrong?'), 'Since 6 pm today')
    await press('Gas smell', 'radio')
    expect(description()).toHaveDisplayValue('There is a smell of gas. Since 6 pm today')
    await press('Something else', 'radio')
    await press('Cleaning', 'radio')
    expect(await send()).toMatchObject({ description: 'Since 6 pm today', urgency: 'normal' })
  })

  it('is still chosen in a draft that is opened again', async () => {
    await open()
    await press('Gas smell', 'radio')
    screen.unmount()
    await open()
    expect(await screen.findByRole('radio', { name: 'Gas smell' })).toBeChecked()
    expect(screen.getByText(/^No switches or flames/)).toBeVisible()
  })
})

describe('an emergency', () => {
  it('gives the kept numbers while the server is silent, and sends nothing', async () => {
    await signInAs('tenant')
    keepCopy(listSites, {}, pageWith(home))
    let answer
    server.on(listSites, () => new Promise((resolve) => (answer = resolve)))
    await renderScreen(<NewTicketScreen />)
    await press('Sparks or burning smell', 'radio')
    await press('Call Meena Rao (manager)')
    await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919000000004'))
    answer(pageWith(home))
    expect(await screen.findByRole('button', { name: 'Call Omkar Owner (owner)' })).toBeEnabled()
  })

  it('offers 112 offline on a phone that has kept nothing', async () => {
    await signInAs('tenant')
    await setNetwork(false)
    await renderScreen(<NewTicketScreen />)
    await press('Call 112 for fire, gas or injury')
    await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith('tel:112'))
  })

  it('is suggested for words of danger, and gets advice for them', async () => {
    await open()
    fireEvent.changeText(await screen.findByLabelText('What is wrong?'), 'The burner is loose')
    expect(screen.queryByText('Make it an emergency')).toBeNull()
    fireEvent.changeText(description(), 'Geyser is sparking')
    await press('Make it an emergency')
    expect(screen.getByText(/Turn off the main switch/)).toBeVisible()
    await press('Electrical', 'radio')
    expect(await send()).toMatchObject({ urgency: 'emergency' })
  })

  it('goes without a photo that fails, which then waits on the ticket', async () => {
    await open()
    server.on(uploadPhoto, refusal(503))
    await press('Burst pipe', 'radio')
    willPick('camera', 'flood.jpg')
    await press('Take photo')
    await screen.findByRole('button', { name: 'Retry photo 1' })
    expect(await send()).toMatchObject({ urgency: 'emergency', photos: [] })
    expect(screen.getByText('Ticket #7 sent, without its photos')).toBeOnTheScreen()
    const [photo] = readDraft('photos:ticket-note:ticket-7')
    expect(new File(await stagedUri(photo.id)).exists).toBe(true)
    expect(readDraft('photos:ticket:new')).toBeUndefined()
  })

  it('claims a text only once one has gone, and a reader only once there is one', async () => {
    const at = new Date().toISOString()
    const shown = (fields?) => (
      <ResidentEmergency
        ticket={ticketWith({ side: 'tenant', urgency: 'emergency', emergencyContacts, ...fields })}
      />
    )
    await renderScreen(shown({ status: 'assigned' }))
    expect(screen.getByText('Sent, but not seen yet')).toBeVisible()
    expect(screen.queryByText(/SMS/)).toBeNull()
    screen.rerender(shown({ textedAt: at }))
    expect(screen.getByText(/sent by SMS/)).toBeVisible()
    screen.rerender(shown({ acknowledgedAt: at, acknowledgedByName: 'Meena Rao' }))
    expect(screen.getByText('Seen by Meena Rao')).toBeVisible()
    screen.rerender(shown({ status: 'completed' }))
    expect(screen.queryByText(/Call/)).toBeNull()
  })
})

it('takes the room of the stay that it was opened from', async () => {
  await open([home, flat], { params: { propertyId: flat.id } })
  await press('Wi-Fi down', 'radio')
  expect(await send()).toMatchObject({ propertyId: flat.id, room: '3B' })
})

it('keeps what was written for one property off another’s form', async () => {
  async function openOn({ id }) {
    await open([home, flat], { as: 'owner', params: { propertyId: id } })
    return screen.findByLabelText('What is wrong?')
  }
  fireEvent.changeText(await openOn(home), 'The lift is stuck')
  screen.unmount()
  expect(await openOn(flat)).toHaveDisplayValue('')
  screen.unmount()
  expect(await openOn(home)).toHaveDisplayValue('The lift is stuck')
})

it('gives a manager the team’s form, on the property that it was opened from', async () => {
  const sites = [HOME, flat].map((site) => ({ ...site, room: null }))
  await open(sites, { as: { role: 'staff', manages: 'all' }, params: { propertyId: flat.id } })
  await press('Plumbing', 'radio')
  fireEvent.changeText(description(), 'The sump pump is noisy')
  expect(screen.queryByText('Gas smell')).toBeNull()
  expect(await send('Create ticket')).toMatchObject({ propertyId: flat.id })
})

describe('“Reported by”', () => {
  const kiran = residentWith({
    id: HOME.id.replace('aa', 'cc'),
    propertyId: flat.id,
    name: 'Kiran Shetty',
    room: '107'
  })

  async function openAsOwner(params?) {
    server.on(listResidents, residentsPage(kiran))
    server.on(getResident, kiran)
    const sites = [HOME, flat].map((site) => ({ ...site, room: null }))
    await open(sites, { as: 'owner', params })
  }

  async function pickKiran() {
    fireEvent.changeText(await screen.findByRole('searchbox'), 'kir')
    await press(/Kiran Shetty/)
  }

  it('fills in the property and room, leaves a title behind, and is kept in the draft', async () => {
    await openAsOwner()
    fireEvent.changeText(await screen.findByLabelText(/^Title/), 'The lift')
    await pickKiran()
    await press('Tap leaking', 'radio')
    screen.unmount()

    await openAsOwner()
    expect(await screen.findByText('Kiran Shetty')).toBeVisible()
    const sent = await send('Create ticket')
    expect(sent).toMatchObject({ residentId: kiran.id, propertyId: flat.id, room: '107' })
    expect(sent.title).toBeUndefined()
  })

  it('takes the room away with the resident, but not a spot that was typed', async () => {
    const room = () => screen.getByLabelText(/^Room/)
    await openAsOwner({ residentId: kiran.id })
    await waitFor(() => expect(room()).toHaveDisplayValue('107'))
    await press('Remove this resident')
    expect(room()).toHaveDisplayValue('')
    fireEvent.changeText(room(), 'Kitchen')
    await pickKiran()
    expect(room()).toHaveDisplayValue('Kitchen')
  })
})
