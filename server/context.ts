import type { Logger } from 'pino'

import type { Config } from './config'
import type { Database, Db, LongWork } from './db/database'
import type { AlertSender } from './gateways/alert-sender'
import type { Clock } from './gateways/clock'
import type { CodeSender } from './gateways/code-sender'
import type { PushGateway } from './gateways/push'
import type { Realtime } from './gateways/realtime'
import type { Storage } from './gateways/storage'
import type { Subscription } from './hooks'

/** All that a service may touch. Inside `inTransaction`, `db` is the transaction. */
export interface Context {
  config: Config
  database: Database
  db: Db
  clock: Clock
  log: Logger
  storage: Storage
  codeSender: CodeSender
  alertSender: AlertSender
  realtime: Realtime
  /** The gateway that works in the given context's transaction. */
  push: (ctx: Context) => PushGateway
  /** The start of links that go to people, such as `https://rent.example`. */
  origin: string
  /** Where this process reaches itself. */
  ownOrigin: string
  subscriptions: Subscription[]
  /** Sets the workers of this kind of job going, ahead of their next poll. */
  wakeJobs: (kind: string) => void
  /** What waits for the commit. Null outside a transaction. */
  pending: (() => void)[] | null
}

/**
 * Runs `work` in a transaction, joining the current one if there is one. It may be undone and run
 * again, so whatever it does outside the database goes through `afterCommit`.
 */
export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
  long?: LongWork
): Promise<Result> {
  if (ctx.pending) return work(ctx)
  const { result, effects } = await ctx.database.transaction(async (db) => {
    const pending: (() => void)[] = []
    return { result: await work({ ...ctx, db, pending }), effects: pending }
  }, long)
  for (const effect of effects) effect()
  return result
}

/** No one may hear of a change that is then rolled back, or that they cannot read yet. */
export function afterCommit(ctx: Context, effect: () => void): void {
  if (ctx.pending) ctx.pending.push(effect)
  else effect()
}
