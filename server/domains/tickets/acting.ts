import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { readTicket } from './detail-queries'

type Action<Body> = (tx: Context, actor: Actor, id: string, body: Body) => Promise<unknown>

/** Handles a call that changes the ticket in its path, and answers with that ticket. */
export const acting =
  <Body>(action: Action<Body>) =>
  async (tx: Context, call: { actor: Actor; params: { id: string }; body: Body }) => {
    await action(tx, call.actor, call.params.id, call.body)
    return readTicket(tx, call.actor, call.params.id)
  }
