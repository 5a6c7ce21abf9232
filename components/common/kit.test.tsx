import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { z } from 'zod'

import NotificationsScreen from '@/app/(account)/NotificationsScreen'
import { paise, text } from '@/contract/fields'
import { listNotifications } from '@/contract/notifications'
import { createProperty } from '@/contract/properties'
import { getOutcome } from '@/contract/system'
import { useApiForm } from '@/hooks/common/useApiForm'
import { api, write } from '@/lib/api/base'
import { setOnline } from '@/lib/offline/connectivity'
import { readDraft, saveDraft } from '@/lib/offline/drafts'
import { refusal, renderScreen, server, setNetwork } from '@/lib/testing'
import { listingWith } from '@/lib/testing/listings'
import { toast } from '@/lib/toast'

import { Button } from './Button'
import { ConfirmDialog } from './ConfirmDialog'
import { DayPicker } from './DayPicker'
import { FormRupees, FormText } from './FormFields'
import { RestoredDraft } from './RestoredDraft'
import { Screen } from './Screen'

const schema = z.object({ title: text('a title', { max: 20 }), rent: paise })
const { useCreateMutation } = api.injectEndpoints({
  endpoints: (build) => ({ create: write(build, createProperty) })
})

function Form({ hidesRent = false }) {
  const [save] = useCreateMutation()
  const onSubmit = async (values) => toast.success(`Saved ${(await save(values).unwrap()).id}`)
  const defaultValues = { title: '', rent: null }
  const form = useApiForm({ schema, defaultValues, draftKey: 'thing', onSubmit })
  return (
    <Screen
      offlineReason="Reconnect to save."
      footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
      <RestoredDraft draftKeys={['thing']} onDiscard={form.discard} />
      <FormText form={form} name="title" label="Title" />
      {!hidesRent && <FormRupees form={form} name="rent" label="Rent" />}
    </Screen>
  )
}

const button = (name) => screen.findByRole('button', { name })
const press = async (name) => userEvent.press(await button(name))

async function fillForm(rent = '₹ 1,50,000') {
  await renderScreen(<Form />)
  fireEvent.changeText(screen.getByLabelText('Title'), 'Sunny flat')
  fireEvent.changeText(screen.getByLabelText('Rent'), rent)
}

describe('a form', () => {
  it('names an unreadable amount, and sends nothing', async () => {
    await fillForm('15k?')
    await press('Save')
    await screen.findByText('Enter an amount in rupees, such as 15,000')
    expect(screen.getByLabelText('Rent')).toHaveDisplayValue('15k?')
  })

  it('shows the server’s refusal beside its field, and keeps the text for next time', async () => {
    server.on(createProperty, refusal(400, 'Check the form', { title: 'That title is taken' }))
    await fillForm()
    await press('Save')
    await screen.findByText('That title is taken')
    screen.unmount()
    await renderScreen(<Form />)
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunny flat')
  })

  it('offers Retry after a 5xx, with the same idempotency key', async () => {
    const keys = []
    server.on(createProperty, (_args, headers) =>
      keys.push(headers['Idempotency-Key']) === 1
        ? refusal(503, 'The server is busy')
        : listingWith()
    )
    await fillForm()
    await press('Save')
    await screen.findByText('The server is busy')
    await press('Retry')
    await waitFor(() => expect(keys).toEqual([expect.any(String), keys[0]]))
    expect(server.callsTo(createProperty)[1]).toEqual({ title: 'Sunny flat', rent: 15_000_000 })
  })

  it('keeps an unreadable amount across a restart, says that it is a draft, and discards it', async () => {
    await fillForm('400+150')
    expect(screen.queryByText('Picked up where you left off')).toBeNull()
    screen.unmount()
    saveDraft('thing', JSON.parse(JSON.stringify(readDraft('thing'))))
    await renderScreen(<Form />)
    expect(screen.getByLabelText('Rent')).toHaveDisplayValue('400+150')

    await press('Discard')
    await press('Yes, discard')
    expect(screen.getByLabelText('Rent')).toHaveDisplayValue('')
    await waitFor(() => expect(screen.queryByText('Picked up where you left off')).toBeNull())
  })

  it('keeps no draft of a change that was typed back', async () => {
    await fillForm('')
    fireEvent.changeText(screen.getByLabelText('Title'), '')
    expect(readDraft('thing')).toBeUndefined()
  })

  it('says a refusal whose field is not on the screen', async () => {
    await fillForm('5k')
    screen.rerender(<Form hidesRent />)
    await press('Save')
    expect(await screen.findByText('Give the amount in whole paise')).toBeOnTheScreen()
  })

  it('cannot be sent offline, and says why', async () => {
    await fillForm()
    await setNetwork(false)
    expect(await button('Save')).toBeDisabled()
    expect(screen.getByText('Reconnect to save.')).toBeOnTheScreen()
  })
})

describe('a lost reply', () => {
  const loseReply = (meanwhile?) =>
    server.on(createProperty, () => {
      meanwhile?.()
      throw new TypeError('Network request failed')
    })

  it('ends as the success that it was, once the server has finished', async () => {
    const outcomes = [{ state: 'running' }, { state: 'done', answer: { id: 7 } }]
    server.on(getOutcome, () => outcomes.shift())
    loseReply()
    await fillForm()
    await press('Save')
    await screen.findByText('Saved 7', {}, { timeout: 10_000 })
    expect(server.callsTo(createProperty)).toHaveLength(1)
    expect(server.callsTo(getOutcome)[0]).toMatchObject({ method: 'POST', path: '/properties' })
  })

  it('waits out the outage, and empties the form that was opened again meanwhile', async () => {
    server.on(getOutcome, { state: 'done', answer: { id: 7 } })
    loseReply(() => setOnline(false))
    await fillForm()
    await press('Save')
    await screen.findByText('No answer yet')
    screen.unmount()
    await renderScreen(<Form />)
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunny flat')

    await setNetwork(true)
    await screen.findByText('Saved 7')
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
  })

  it('leaves alone what was written afresh while it waited', async () => {
    server.on(getOutcome, { state: 'done', answer: { id: 7 } })
    loseReply(() => setOnline(false))
    await fillForm()
    await press('Save')
    await screen.findByText('No answer yet')
    screen.unmount()
    await renderScreen(<Form />)
    fireEvent.changeText(screen.getByLabelText('Title'), 'Another flat')

    await setNetwork(true)
    await screen.findByText('Saved 7')
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Another flat')
    expect(readDraft('thing').title).toBe('Another flat')
  })

  it('asks again when the question itself is refused', async () => {
    const outcomes = [refusal(429), { state: 'done', answer: { id: 7 } }]
    server.on(getOutcome, () => outcomes.shift())
    loseReply()
    await fillForm()
    await press('Save')
    expect(await screen.findByText('Saved 7')).toBeOnTheScreen()
  })

  it('offers Retry, and sends nothing by itself, when the request never arrived', async () => {
    loseReply()
    await fillForm()
    await press('Save')
    await screen.findByText('That did not go through. Check your connection.')
    expect(await button('Retry')).toBeOnTheScreen()
    expect(server.callsTo(createProperty)).toHaveLength(1)
  })
})

it('shows a list’s failure as an error with Retry, never as an empty list', async () => {
  server.on(listNotifications, refusal(500))
  await renderScreen(<NotificationsScreen />)
  await screen.findByText('This did not load')
  server.on(listNotifications, { items: [], nextCursor: null })
  const retries = screen.getAllByRole('button', { name: 'Retry' })
  expect(retries).toHaveLength(2)
  await userEvent.press(retries[1])
  await screen.findByText('No notifications yet')
})

it('lets a day be picked only within its limits, and when it is free', async () => {
  const limits = { min: '2028-02-10', max: '2028-02-29', isTaken: (day) => day === '2028-02-14' }
  const onChange = jest.fn()
  await renderScreen(<DayPicker label="Day" value="2028-02-10" onChange={onChange} {...limits} />)
  for (const name of [/ 9 February/, /14 February/, 'Tuesday 29 February 2028']) {
    await userEvent.press(screen.getByRole('radio', { name }))
  }
  expect(onChange.mock.calls).toEqual([['2028-02-29']])
  expect(await button('Next month')).toBeDisabled()
})

it('keeps a dialog’s toast on show after the dialog has gone', async () => {
  const question = { title: 'Sure?', confirmLabel: 'Yes', onConfirm: () => toast.success('Saved') }
  await renderScreen(<ConfirmDialog visible onClose={jest.fn()} {...question} />)
  await press('Yes')
  screen.rerender(<Screen />)
  expect(screen.getByText('Saved')).toBeOnTheScreen()
})
