import type { Server, Socket } from 'socket.io'
import { z } from 'zod'

import { SOCKET_UNAUTHORIZED, socketEvents } from '@/contract/realtime'

import type { Context } from '../context'
import type { SignIn } from '../domains/auth'
import { invalidInput, unauthorized } from '../errors'
import { sessionRoom, userRoom } from '../gateways/realtime'
import { toApiError } from './failures'
import type { Guard } from './guard'
import type { SocketRoute } from './route'

const MAX_WAITING_EVENTS = 500

type Acknowledge = (answer: unknown) => void

const renewal = z.object({ token: z.string() })

function parse<Payload>(schema: z.ZodType<Payload>, input: unknown): Payload {
  const parsed = schema.safeParse(input ?? {})
  if (!parsed.success) throw invalidInput(parsed.error)
  return parsed.data
}

export function serveSockets(io: Server, base: Context, routes: SocketRoute[], guard: Guard): void {
  const byEvent = new Map(routes.map((each) => [each.event, each]))

  function serve(socket: Socket): void {
    let { token } = socket.handshake.auth
    let expiry: NodeJS.Timeout | undefined
    let queue = Promise.resolve()
    let waiting = 0
    const { actor: connected, expiresAt } = socket.data as SignIn
    const origin = base.config.publicUrl ?? `http://${socket.handshake.headers.host}`

    function closeAt(instant: number): void {
      clearTimeout(expiry)
      expiry = setTimeout(() => socket.disconnect(true), instant - base.clock.now().getTime())
    }

    async function renew(input: unknown): Promise<unknown> {
      const fresh = parse(renewal, input).token
      const signIn = await guard.admit(fresh, 'signed-in')
      if (signIn.actor.sessionId !== connected.sessionId) throw unauthorized()
      token = fresh
      if (socket.connected) closeAt(signIn.expiresAt)
      return { ok: true }
    }

    async function handle({ access, payload, handle }: SocketRoute, input: unknown) {
      const { actor } = await guard.admit(token, access)
      return handle({ ...base, origin }, { actor, payload: parse(payload, input), socket } as never)
    }

    socket.onAny((event: string, ...args: unknown[]) => {
      const acknowledge =
        typeof args.at(-1) === 'function' ? (args.pop() as Acknowledge) : undefined
      const known = byEvent.get(event)
      if (!known && event !== socketEvents.renewToken) return
      if (++waiting > MAX_WAITING_EVENTS) return void socket.disconnect(true)
      // One at a time, so that what a person sends in order is stored in order.
      queue = queue
        .then(() => (known ? handle(known, args[0]) : renew(args[0])))
        .catch((error) => toApiError(error, base.log).toBody())
        .then((answer) => {
          waiting--
          acknowledge?.(answer)
        })
    })
    socket.on('disconnect', () => clearTimeout(expiry))
    void socket.join([userRoom(connected.id), sessionRoom(connected.sessionId)])
    closeAt(expiresAt)
  }

  io.use((socket, next) => {
    guard.admit(socket.handshake.auth.token, 'signed-in').then(
      (signIn) => {
        socket.data = signIn
        next()
      },
      (error) => {
        const { status, code } = toApiError(error, base.log)
        next(new Error(status === 401 ? SOCKET_UNAUTHORIZED : code))
      }
    )
  })
  io.on('connection', serve)
}
