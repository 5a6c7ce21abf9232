import type { Context } from '../../context'
import type { Author } from './access'
import type { NamedVisit } from './change-queries'
import * as notices from './notices'
import { ended, listedAfterLoss, waitingOn, withEvent, type Closing } from './states'

/** How a request ends if it loses its last time. It has an author when it comes with offers. */
export type Loss = Pick<Closing, 'kind' | 'text' | 'times'> & Partial<Author>

/** A request stays pending on the choices that are still open, and falls through without any. */
export async function narrowChoices(
  tx: Context,
  request: NamedVisit,
  isOpen: (time: Date) => boolean,
  loss: Loss
): Promise<NamedVisit> {
  const at = tx.clock.now()
  const open = request.choices.filter(isOpen)
  const times = request.choices.filter((time) => !isOpen(time))
  if (!times.length) return request
  if (!open.length) {
    const lost = ended(request, { by: null, ...loss, at })
    await notices.tell(tx, lost, ...notices.fellThrough(lost))
    return lost
  }
  const standing = withEvent(
    { ...request, ...waitingOn(open) },
    { kind: 'time_lost', by: null, at, times }
  )
  await notices.tell(tx, standing, notices.backupStands(standing, times))
  return standing
}

/** Takes back those of a visit's offers that are ahead and not kept. It gives nothing if none is. */
export async function narrowOffers(
  tx: Context,
  was: NamedVisit,
  author: Author,
  isKept: (time: Date) => boolean
): Promise<NamedVisit | undefined> {
  const at = tx.clock.now()
  const offered = was.otherTimes.filter((time) => time > at)
  const times = offered.filter((time) => !isKept(time))
  if (!times.length) return undefined
  const otherTimes = offered.filter(isKept)
  const listedUntil = was.ending ? listedAfterLoss(at, otherTimes) : was.listedUntil
  const visit = withEvent(
    { ...was, otherTimes, listedUntil },
    { kind: 'time_lost', ...author, at, times }
  )
  await notices.tell(tx, visit, notices.offerWithdrawn(visit, times))
  return visit
}
