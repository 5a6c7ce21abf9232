import { socketEvents, type Change } from '@/contract/realtime'

import { afterCommit, type Context } from './context'
import { userRoom } from './gateways/realtime'

type MaybeUserId = string | null | undefined

export function emitToRooms(ctx: Context, rooms: string[], event: string, payload: unknown): void {
  // To Socket.IO, no rooms means everyone.
  if (rooms.length) afterCommit(ctx, () => ctx.realtime.emit(rooms, event, payload))
}

export function emitTo(ctx: Context, to: MaybeUserId[], event: string, payload: unknown): void {
  const rooms = to.flatMap((userId) => (userId ? userRoom(userId) : []))
  emitToRooms(ctx, rooms, event, payload)
}

/** Tells these people's open apps, after the commit, to read something again. */
export function announce(ctx: Context, to: MaybeUserId[], change: Change): void {
  emitTo(ctx, to, socketEvents.changed, change)
}
