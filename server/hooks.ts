import type { Context } from './context'

/** Something that a domain announces to the domains above it, which it may not import. */
export interface Hook<Event> {
  name: string
  /** Never set. It carries the event's type. */
  event?: (event: Event) => Event
}

export interface Subscription {
  hook: object
  handle: (tx: Context, event: never) => Promise<unknown>
}

export const hook = <Event>(name: string): Hook<Event> => ({ name })

export const on = <Event>(
  hook: Hook<Event>,
  handle: (tx: Context, event: Event) => Promise<unknown>
): Subscription => ({ hook, handle })

/** Runs the handlers in the caller's transaction, in the order of the list of domains. */
export async function runHooks<Event>(tx: Context, hook: Hook<Event>, event: Event): Promise<void> {
  for (const each of tx.subscriptions) if (each.hook === hook) await each.handle(tx, event as never)
}
