import { DAY, MINUTE, SECOND } from '@/contract/time'

export const deadlines = {
  statement: 8 * SECOND,
  /** Added to a statement's deadline, after which its connection counts as dead. */
  answerMargin: 2 * SECOND,
  /** Longer than a lock is ordinarily held. */
  firstLockWait: 200,
  secondLockWait: 5 * SECOND,
  /** These free the locks, and the connections, of a server that has vanished. */
  idleTransaction: 10 * SECOND,
  idleSession: MINUTE,
  pingEvery: 2 * SECOND,
  /** For a ping, and for opening a connection. */
  ping: 4 * SECOND,
  readiness: 1.5 * SECOND
}

/** For work that no request waits for: migrations, seeding and the back office. */
export const UNHURRIED = { statementDeadline: DAY, waitsForLocks: true }
