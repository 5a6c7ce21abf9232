/*
 * For each kind of link, three clients in a scene: `toThis` record, `toAnother` of the same owner's,
 * and one that has `ended`. `secrets` is text that no answer to a link may hold. A call's `:id` is
 * the link's record; its `byLink` can give another `send`, and a `before(scene, holder)`.
 */
import { act, LEAK, sendJob } from '../tickets'

async function jobLinks({ server, owner, tenant, get }) {
  const tradesperson = { id: await get('tradesperson') }
  const description = `${LEAK.description}. Call ${tenant.phone}`
  const report = async () =>
    tenant.post('/tickets', { ...LEAK, description, propertyId: await get('home') })
  const [job, another] = [await report(), await report()]
  await act(owner, job, 'notes', { note: 'Pay him no more than 500', private: true })
  const ended = await sendJob(server, owner, job, tradesperson)
  await owner.delete(`/tickets/${job.id}/link`)
  return {
    ended,
    toThis: await sendJob(server, owner, job, tradesperson),
    toAnother: await sendJob(server, owner, another, tradesperson),
    secrets: [tenant.phone, 'no more than 500']
  }
}

export const linkScenes = { job: jobLinks }
