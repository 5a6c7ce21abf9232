import type { Logger } from 'pino'

import type { Role } from '@/contract/endpoint'

import type { Config } from './config'
import type { Database, Db } from './db/database'
import type { Clock } from './gateways/clock'
import type { CodeSender } from './gateways/code-sender'
import type { Realtime } from './gateways/realtime'
import type { Storage } from './gateways/storage'

/** All that a service may touch. Inside `inTransaction`, `db` is the transaction. */
export interface Context {
  config: Config
  database: Database
  db: Db
  clock: Clock
  log: Logger
  storage: Storage
  codeSender: CodeSender
  realtime: Realtime
  /** The start of links that go to people, such as `https://rent.example`. */
  origin: string
  /** Where this process reaches itself. */
  ownOrigin: string
  wakeJobs: () => void
  /** What waits for the commit. Null outside a transaction. */
  pendingEffects: (() => void)[] | null
}

/** Who is calling, read afresh from the database for each request. */
export interface Caller<R extends Role | null = Role | null> {
  id: string
  role: R
  name: string
  phone: string | null
  ownerId: string | null
  sessionId: string
}

/** Runs `work` in a transaction, joining the current one if there is one. */
export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>
): Promise<Result> {
  if (ctx.pendingEffects) return work(ctx)
  const pendingEffects: (() => void)[] = []
  const result = await ctx.database.transaction((db) => work({ ...ctx, db, pendingEffects }))
  for (const effect of pendingEffects) effect()
  return result
}

/** No one may hear of a change that is then rolled back, or that they cannot read yet. */
export function afterCommit(ctx: Context, effect: () => void): void {
  if (ctx.pendingEffects) ctx.pendingEffects.push(effect)
  else effect()
}
