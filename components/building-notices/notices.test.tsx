import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'

import * as calls from '@/contract/building-notices'
import { listSites, sayMeToo } from '@/contract/tickets/endpoints'
import { addDays, dayOf, instantAt } from '@/contract/time'
import { saveDraft } from '@/lib/offline/drafts'
import { openedLinks, renderScreen, server, signInAs } from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import { HOME, pageWith, ticketWith } from '@/lib/testing/tickets'

import { BuildingBoard } from './BuildingBoard'
import { NoticeCard } from './NoticeCard'
import { NoticeForm } from './NoticeForm'

const inDays = (days) => addDays(dayOf(Date.now()), days)
const annexe = { ...HOME, id: HOME.id.replace('aa', 'bb'), title: 'Annexe' }
const noticeWith = (text, fields?) => ({
  id: text,
  text,
  until: inDays(1),
  createdAt: new Date().toISOString(),
  editedAt: null,
  ownerId: 'owner-1',
  propertyIds: [HOME.id],
  properties: [{ id: HOME.id, title: HOME.title }],
  author: { id: 'owner-1', name: 'Omkar' },
  canEdit: true,
  ...fields
})
const faultWith = (title, fields?) => ({
  id: title,
  title,
  repairAt: null,
  myTicketId: null,
  ...fields
})

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }))

describe('a resident’s board', () => {
  const show = (home, props?) =>
    renderScreen(
      <InFront>
        <BuildingBoard homes={[{ ...HOME, ...home }]} {...props} />
      </InFront>
    )

  it('drops a notice whose day has passed, with no word from the server', async () => {
    await show({ notices: [noticeWith('No water', { until: inDays(-1) })] })
    expect(screen.queryByText('In your building')).toBeNull()
  })

  it('starts with one notice and one fault above the report form', async () => {
    const repairAt = instantAt(inDays(1), '11:00').toISOString()
    const notices = ['No water', 'Pest control', 'Painting'].map((text) => noticeWith(text))
    await show(
      { notices, commonFaults: [faultWith('Lift', { repairAt }), faultWith('Gate')] },
      { brief: true }
    )
    expect(screen.getByText('No water')).toBeVisible()
    expect(screen.getByText(/^Repair: Tomorrow, 11:00/)).toBeVisible()
    expect(screen.queryByText(/Pest control|Gate/)).toBeNull()

    await press('In your building: 3 more')
    expect(screen.getByText('Painting')).toBeVisible()
    server.on(sayMeToo, ticketWith())
    await press('Me too: Gate')
    await waitFor(() => expect(openedLinks()).toEqual(['/tickets/ticket-7']))
    expect(server.callsTo(sayMeToo)).toEqual([{ id: 'Gate' }])
  })
})

describe('the team', () => {
  beforeEach(() => server.on(listSites, pageWith(HOME, annexe)))

  it('sends only what an edit changed', async () => {
    const saved = noticeWith('No water', { id: 'notice-1' })
    server.on(calls.editBuildingNotice, { ...saved, notified: 12 })
    await renderScreen(<NoticeForm title="Edit" buildings={[HOME, annexe]} saved={saved} />, {
      as: 'owner'
    })
    fireEvent.changeText(screen.getByLabelText('What should residents know?'), 'No power')
    await press('Save changes')
    expect(await screen.findByText('12 residents notified in the app.')).toBeVisible()
    expect(server.callsTo(calls.editBuildingNotice)).toEqual([{ id: 'notice-1', text: 'No power' }])
  })

  it('can post a draft that names a building that has gone', async () => {
    await signInAs('owner')
    const gone = HOME.id.replace('aa', 'cc')
    saveDraft('notice:new:', { text: 'No water', until: inDays(1), propertyIds: [gone, annexe.id] })
    server.on(calls.postBuildingNotice, noticeWith('No water', { notified: 0 }))
    await renderScreen(<NoticeForm title="New" buildings={[HOME, annexe]} />)
    await press('Post notice')
    await screen.findByText('Notice posted')
    expect(server.callsTo(calls.postBuildingNotice)).toMatchObject([{ propertyIds: [annexe.id] }])
  })

  it('shares the text of a notice that it may not edit', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
    const notice = noticeWith('No water', { canEdit: false })
    await renderScreen(<NoticeCard notice={notice} now={Date.now()} />, { as: 'owner' })
    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull()
    await press('Share: No water')
    await waitFor(() => expect(share).toHaveBeenCalledWith({ message: 'No water' }))
  })
})
