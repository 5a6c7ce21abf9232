import { getMe, type User } from '@/contract/accounts'
import { positionOf } from '@/contract/rights'
import { getAgenda } from '@/contract/visits'
import { call } from '@/lib/api/call'
import { setOnline } from '@/lib/offline/connectivity'
import { currentCredentials } from '@/lib/session/credentials'
import { keepUser } from '@/lib/session/lifecycle'
import { setVisitReminders } from '@/lib/visits/reminders'

import { fetchNews } from './news'

async function correctReminders(user: User): Promise<void> {
  const position = positionOf(user)
  if (!position || position === 'staff') return
  const { appointments } = await call(getAgenda, undefined)
  await setVisitReminders(user, appointments)
}

/** One run of the background task. */
export async function catchUp(): Promise<void> {
  if (!currentCredentials()) return
  // The system runs it only with a network, of whose return a sleeping app has not heard.
  setOnline(true)
  // First, since a right that was lost erases what was shown under it.
  const user = await call(getMe, undefined)
  await keepUser(user)
  // The system may stop the app once this ends, so one failure must not cut the other short.
  const work = [fetchNews(), correctReminders(user)]
  await Promise.allSettled(work)
  await Promise.all(work)
}
