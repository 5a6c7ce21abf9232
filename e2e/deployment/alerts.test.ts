import { expect, it } from 'vitest'

import { addDays, dayOf } from '@/contract/time'

import { connectDirectly } from './database-scene'
import { publishFlat, realInstallation } from './real-mode'
import { never } from './stand-ins'

const [OWNER, RESIDENT] = ['+919160900001', '+919160900002']

it('texts an emergency once from two servers, through an outage and the sender’s death', async () => {
  const { environment, office, start, signUp } = await realInstallation()
  const first = await start()
  const rows = await connectDirectly(environment.DATABASE_URL)
  const [ownerAccount, residentAccount] = [
    await signUp(first, 'owner', OWNER),
    await signUp(first, 'tenant', RESIDENT)
  ]
  const [owner, resident] = [first.as(ownerAccount), first.as(residentAccount)]
  const { id: propertyId } = await publishFlat(owner)
  const startDate = dayOf(new Date())
  const invitation = await owner.post('/residents', {
    propertyId,
    name: 'Meera Pillai',
    phone: RESIDENT,
    startDate,
    endDate: addDays(startDate, 30)
  })
  await resident.post(`/me/invitations/${invitation.id}/accept`)

  const attempts = () => office.sent.filter(({ path }) => path === '/alerts')
  const skipTheWait = () =>
    rows(`
      update alerts set due_at = '2000-01-01', claimed_until = null;
      update jobs set run_at = '2000-01-01' where kind = 'alerts.send-emergency'`)

  office.onSms = async () => 503
  const ticket = await resident.post('/tickets', {
    propertyId,
    category: 'electrical',
    urgency: 'emergency',
    description: 'The geyser is sparking'
  })
  await expect.poll(() => rows('select from alerts where failures = 1')).toHaveLength(1)

  office.onSms = never
  await skipTheWait()
  await expect.poll(attempts).toHaveLength(2)
  await first.stop('SIGKILL')

  office.onSms = async () => 200
  const [second] = await Promise.all([start(), start()])
  await rows(`
    insert into jobs (kind, payload, run_at)
    select kind, payload, run_at from jobs, generate_series(1, 8) where kind = 'alerts.send-emergency'`)
  await skipTheWait()
  await expect.poll(() => rows('select from alerts where notification_id is null')).toEqual([])

  expect(attempts().map(({ to, status }) => [to, status])).toEqual([
    [OWNER, 503],
    [OWNER, undefined],
    [OWNER, 200]
  ])
  const [, token] =
    /^Rental Platform: EMERGENCY at Sunny 2 BHK.* https:\/\/rent.example\/l\?t=(.+)$/.exec(
      attempts()[2].text
    )
  const opened = await fetch(`${second.url}/l?t=${token}`, { redirect: 'manual' })
  expect(opened.headers.get('location')).toBe(`/app/tickets/${ticket.id}`)
  expect(second.output()).not.toContain('SMS_ALERT_URL')
  expect((await start({ SMS_ALERT_URL: '' })).output()).toContain('SMS_ALERT_URL is not set')
})
