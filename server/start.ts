import type { AddressInfo } from 'node:net'

import { Server as SocketServer } from 'socket.io'

import type { Context } from './context'
import { localPush } from './domains/notifications'
import { localRealtime, sharedRealtime } from './gateways/realtime'
import { buildApp, MAX_BODY_BYTES } from './http/app'
import { createGuard } from './http/guard'
import type { Domain } from './http/route'
import { serveSockets } from './http/sockets'
import { createJobRunner, type JobRunner } from './jobs/runner'

export type Parts = Pick<
  Context,
  'config' | 'database' | 'clock' | 'log' | 'storage' | 'codeSender' | 'alertSender'
> & {
  domains: Domain[]
  /** Runs once everything is assembled, before the first request can arrive. */
  beforeListening?: (ctx: Context) => Promise<void>
}

export interface RunningServer {
  url: string
  ctx: Context
  /** Idle until its `start` is called, so that a test decides when jobs run. */
  jobs: JobRunner
  close(): Promise<void>
}

function originOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`
}

/** Assembles the server over a migrated database, and listens. */
export async function startServer({
  domains,
  beforeListening,
  ...parts
}: Parts): Promise<RunningServer> {
  const { config, database, log } = parts
  const io = new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_BODY_BYTES
  })
  const ctx: Context = {
    ...parts,
    db: database.db,
    realtime: database.openPool
      ? // One connection listens and one publishes, which keeps events in order.
        sharedRealtime(io, database.openPool(2), log)
      : localRealtime(io),
    push: localPush,
    origin: config.publicUrl ?? '',
    ownOrigin: '',
    subscriptions: domains.flatMap((domain) => domain.hooks ?? []),
    wakeJobs: (kind) => jobs.wake(kind),
    pending: null
  }

  const guard = createGuard(ctx)
  const jobs = await createJobRunner(
    ctx,
    domains.flatMap((domain) => domain.jobs ?? [])
  )
  const app = await buildApp(ctx, domains, guard)
  io.attach(app.server)
  serveSockets(
    io,
    ctx,
    domains.flatMap((domain) => domain.sockets ?? []),
    guard
  )
  app.addHook('preClose', async () => void io.engine.close())

  await beforeListening?.(ctx)
  await app.listen({ host: config.host, port: config.port })
  ctx.ownOrigin = originOf(app.server.address() as AddressInfo)
  ctx.origin ||= ctx.ownOrigin

  return {
    url: ctx.ownOrigin,
    ctx,
    jobs,
    async close() {
      // A connection that was busy at first would otherwise be kept alive after its answer.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 50)
      await Promise.all([jobs.stop(), app.close()])
      clearInterval(sweep)
      guard.stop()
      await ctx.realtime.close()
      await database.close()
    }
  }
}
