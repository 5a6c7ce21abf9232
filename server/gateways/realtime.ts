import { createAdapter } from '@socket.io/postgres-adapter'
import type { Pool, PoolClient } from 'pg'
import type { Logger } from 'pino'
import type { Server } from 'socket.io'

export interface Realtime {
  emit(rooms: string[], event: string, payload: unknown): void
  disconnect(room: string): void
  close(): Promise<void>
}

export const userRoom = (userId: string): string => `user:${userId}`
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`

/** Reaches the sockets of this process alone. */
export const localRealtime = (io: Server): Realtime => ({
  emit: (rooms, event, payload) => void io.local.to(rooms).emit(event, payload),
  disconnect: (room) => io.local.in(room).disconnectSockets(true),
  close: async () => {}
})

type Order = ['emit', ...Parameters<Realtime['emit']>] | ['disconnect', string]

/**
 * Keeps the adapter to one listening connection. It never gives back one that it lost or is still
 * setting up, and asks twice when LISTEN fails, which would leave none to publish on.
 */
function poolForAdapter(pool: Pool, onListeningAgain: () => void) {
  let listener: PoolClient | undefined
  let hasListened = false
  const dropListener = (): void => listener?.removeAllListeners('end').release(true)
  pool.on('release', (_error, client) => {
    if (client === listener) listener = undefined
  })

  return {
    query: pool.query.bind(pool),
    async connect(): Promise<PoolClient> {
      const client = await pool.connect()
      dropListener()
      listener = client.once('end', dropListener)
      if (pool.ending) {
        dropListener()
        // A refusal would only make it ask again.
        return new Promise(() => {})
      }
      if (hasListened) onListeningAgain()
      hasListened = true
      return client
    },
    end(): Promise<void> {
      dropListener()
      return pool.end()
    }
  }
}

const RELAY_EVENT = 'relay'
const BATCH_MILLISECONDS = 10

/**
 * Reaches the sockets of every server on the database. The adapter's own broadcast waits for one
 * NOTIFY each, even for a socket in this process; so we deliver here at once and relay in batches.
 */
export function sharedRealtime(io: Server, pool: Pool, log: Logger): Realtime {
  const local = localRealtime(io)
  const waiting: Order[] = []
  // Events were missed in the meantime. An app that reconnects reads everything again.
  const listening = poolForAdapter(pool, () =>
    io.sockets.sockets.forEach((socket) => socket.conn.close())
  )
  const errorHandler = (error: Error) => log.warn({ err: error }, 'Relaying socket events failed')
  io.adapter(createAdapter(listening as unknown as Pool, { errorHandler }))

  function obey(order: Order): void {
    if (order[0] === 'emit') local.emit(order[1], order[2], order[3])
    else local.disconnect(order[1])
  }
  io.on(RELAY_EVENT, (batch: string) => (JSON.parse(batch) as Order[]).forEach(obey))

  function relayWaiting(): void {
    if (waiting.length) io.serverSideEmit(RELAY_EVENT, JSON.stringify(waiting.splice(0)))
  }
  function give(order: Order): void {
    obey(order)
    if (waiting.push(order) === 1) setTimeout(relayWaiting, BATCH_MILLISECONDS)
  }

  return {
    emit: (...args) => give(['emit', ...args]),
    disconnect: (room) => give(['disconnect', room]),
    async close() {
      relayWaiting()
      await io.sockets.adapter.close()
      // Queued behind what was just published, which ending the pool would otherwise drop.
      await pool.query('select').catch(errorHandler)
      await listening.end()
    }
  }
}
