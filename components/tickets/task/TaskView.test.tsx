import { screen, userEvent } from '@testing-library/react-native'

import { LinkContext } from '@/hooks/common/useLink'
import { renderScreen } from '@/lib/testing'
import { InFront } from '@/lib/testing/InFront'
import { completedAgo, ticketWith, WITH_SUNIL } from '@/lib/testing/tickets'

import { TaskView } from './TaskView'

const LINK = { kind: 'job', subjectId: 'ticket-7', token: 'jToken', isSeenByTeam: false }
const TILES = ['Set time', 'On my way', 'Quote', 'Need to wait', 'Add a note']
const STEPS = ['Yes', 'No', ...TILES, 'Start work', 'Complete', 'I cannot do this job']

const STARTED = { jobState: 'accepted', status: 'in_progress' }
const QUOTED = { ...STARTED, waitingQuoteId: 'quote-1' }

const open = (fields) =>
  renderScreen(
    <InFront>
      <LinkContext value={fields.jobState ? LINK : null}>
        <TaskView ticket={ticketWith({ ...WITH_SUNIL, side: 'assignee', ...fields })} />
      </LinkContext>
    </InFront>,
    { as: 'staff' }
  )
const offered = () => STEPS.filter((name) => screen.queryByRole('button', { name }))

test.each([
  ['a new job', { jobState: 'opened' }, ['Yes', 'No']],
  ['one turned down', { jobState: 'turned_down' }, ['Yes']],
  ['one accepted', { jobState: 'accepted' }, [...TILES, 'Start work', 'I cannot do this job']],
  ['one started', STARTED, [...TILES, 'Complete']],
  ['one whose quote waits', QUOTED, TILES],
  ['an emergency whose quote waits', { ...QUOTED, urgency: 'emergency' }, [...TILES, 'Complete']],
  ['a completed link', { ...STARTED, ...completedAgo(1) }, []],
  ['staff’s new task', {}, [...TILES, 'Start work']],
  ['staff’s completed task', completedAgo(1), ['Add a note']]
])('offers only the steps of %s', async (_name, fields, steps) => {
  await open(fields)
  expect(offered()).toEqual(steps)
})

test('offers a link neither a private note nor a wait for residents whom it cannot name', async () => {
  await open({ ...STARTED, reportCount: 2 })
  await userEvent.press(screen.getByRole('button', { name: 'Need to wait' }))
  await screen.findByRole('radio', { name: 'Waiting for a part' })
  expect(screen.queryByRole('radio', { name: /tenant|resident/ })).toBeNull()
  await userEvent.press(screen.getByRole('button', { name: 'Close' }))
  await userEvent.press(screen.getByRole('button', { name: 'Add a note' }))
  await screen.findByLabelText('Note')
  expect(screen.queryByText('Private')).toBeNull()
})

test.each([
  ['hides', null, 'Call Omkar Owner before coming'],
  ['shows', '+919845012345', 'Call before coming']
])(
  'a link that %s the resident’s number asks for a call that can be made',
  async (_, phone, rule) => {
    const { people } = ticketWith()
    await open({ ...STARTED, people: { ...people, tenant: { ...people.tenant, phone } } })
    expect(screen.getByText(rule)).toBeOnTheScreen()
  }
)

test('does not offer to end the wait that only an answer to the quote ends', async () => {
  await open({ ...QUOTED, waitingOn: 'owner' })
  await userEvent.press(screen.getByRole('button', { name: 'Waiting for: The owner' }))
  await screen.findByRole('radio', { name: 'Waiting for a part' })
  expect(screen.queryByRole('button', { name: 'No longer waiting' })).toBeNull()
})
