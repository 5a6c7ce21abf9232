import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest'

import { dayOf, instantAt, MINUTE, timeOf } from '@/contract/time'

import { realAlertSender } from '../gateways/alert-sender'
import { createLog } from '../log'
import { readRealSettings } from '../settings'
import { startPostOffice } from './post-office'
import { realEnvironment } from './settings'
import { useServer } from './use-server'

/** A test server whose alerts go to a local SMS gateway and a local mail server. */
export function useServerWithPost(settings = {}) {
  const post = {}
  beforeAll(async () => void Object.assign(post, await startPostOffice()))
  afterAll(() => post.close())
  const senderWith = (changes) =>
    realAlertSender(readRealSettings({ ...realEnvironment, ...post.environment, ...changes }))
  const server = useServer({
    change: () => ({ log: createLog('silent'), alertSender: senderWith(settings) })
  })
  beforeEach(async () => {
    Object.assign(post.office, { sent: [], onSms: async () => 200, onMail: async () => {} })
    await server.ctx.db.execute('truncate alerts, rate_limits')
  })

  async function runJobs() {
    await server.runJobs()
    for (const each of post.office.sent) each.time ??= timeOf(server.clock.now())
  }

  /** Runs the jobs now, and then at each minute on which one is due, until the clock next shows `time`. */
  async function runUntil(time) {
    const today = instantAt(dayOf(server.clock.now()), time).getTime()
    const end = today > server.clock.now().getTime() ? today : today + 24 * 60 * MINUTE
    for (await runJobs(); server.clock.now().getTime() < end; await runJobs()) {
      const { rows } = await server.ctx.db.execute(
        'select ceil(extract(epoch from min(run_at)) / 60)::int as minute from jobs where key is distinct from kind'
      )
      server.clock.set(Math.min(end, (rows[0].minute ?? Infinity) * MINUTE))
    }
  }

  /** What the gateways accepted for this person, each with the `time` of day at which it came. */
  const receivedBy = ({ phone, email }) =>
    post.office.sent.filter(({ to, status = 200 }) => status === 200 && [phone, email].includes(to))

  /** The same, as lines such as `10:10 sms visit_confirmed`. */
  const linesOf = (person) =>
    receivedBy(person).map(({ time, kind }) => (kind ? `${time} sms ${kind}` : `${time} email`))

  /** For the rest of the test. */
  function replace(part, value) {
    const before = server.ctx[part]
    server.ctx[part] = value
    onTestFinished(() => void (server.ctx[part] = before))
  }

  return { server, replace, post, senderWith, runJobs, runUntil, receivedBy, linesOf }
}
