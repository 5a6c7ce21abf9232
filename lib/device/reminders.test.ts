import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { HOUR } from '@/contract/time'
import { askPerson, notifying } from '@/lib/testing/permissions'
import { remindersOf } from '@/lib/visits/reminders'

import { clearReminders, setReminders } from './reminders'

const reminder = (title, hours = 1) => ({
  title,
  body: '',
  link: '/',
  at: new Date(Date.now() + hours * HOUR)
})
const scheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ content }) => content.title)

afterEach(clearReminders)

it('replaces only its own reminders, and leaves out past ones', async () => {
  void setReminders('repairs', [reminder('Repair')])
  void setReminders('visits', [reminder('Old visit')])
  await setReminders('visits', [reminder('Past visit', -1), reminder('New visit', 2)])
  expect(await scheduled()).toEqual(['Repair', 'New visit'])
  await clearReminders()
  expect(await scheduled()).toEqual([])
})

it('asks a new phone once, when there is first something to ring', async () => {
  await setReminders('visits', [])
  expect(askPerson).not.toHaveBeenCalled()
  await setReminders('visits', [reminder('Visit')])
  await setReminders('visits', [reminder('Moved visit')])
  expect(await scheduled()).toEqual(['Moved visit'])
  expect(askPerson).toHaveBeenCalledTimes(1)
})

it('takes no for an answer, until the person allows it in Settings', async () => {
  askPerson.mockReturnValue(false)
  await setReminders('visits', [reminder('Visit')])
  await setReminders('visits', [reminder('Visit')])
  expect([await scheduled(), askPerson.mock.calls.length]).toEqual([[], 1])

  notifying.allowInSettings()
  await setReminders('visits', [reminder('Visit')])
  expect(await scheduled()).toEqual(['Visit'])
})

it('asks the next person to sign in, where the phone allows a second question', async () => {
  askPerson.mockReturnValueOnce(false)
  await setReminders('visits', [reminder('Visit')])
  await clearReminders()
  await setReminders('visits', [reminder('Visit')])
  expect(await scheduled()).toEqual(Platform.OS === 'android' ? ['Visit'] : [])
})

it('names the clock time, so that one which rings late is still true', () => {
  const visit = {
    status: 'confirmed',
    isHost: true,
    start: '2027-06-01T04:30:00Z',
    title: 'Flat',
    name: 'Omkar'
  }
  const reminders = ['tenant', 'owner'].flatMap((side) => remindersOf([visit], side))
  expect(reminders.map(({ title, body }) => `${title} ${body}`)).toEqual(
    Array(4).fill(expect.stringMatching(/ at 10:00.*IST/))
  )
})

it('does not ask "Still coming?" of someone who has answered', () => {
  const visit = { status: 'confirmed', start: '2027-06-01T04:30:00Z', title: 'Flat', name: 'Omkar' }
  const asks = (each) => remindersOf([each], 'tenant').map(({ title }) => title === 'Still coming?')
  expect(asks(visit)).toEqual([false, true, false])
  expect(asks({ ...visit, hasAnswered: true })).toEqual([false, false])
})
