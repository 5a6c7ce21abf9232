import { listMessages, type Conversation, type Message } from '@/contract/chat'
import { call } from '@/lib/api/call'
import { SIGNED_OUT } from '@/lib/api/errors'
import { keepCopy, readCopy } from '@/lib/offline/copies'
import { createSignal } from '@/lib/signal'

import { caughtUp, extended, hasGap, merged, type HeldMessage } from './history'

export const PAGE_SIZE = 50

export interface Thread {
  /** Oldest first. */
  messages: HeldMessage[]
  /** Whether `messages` says anything yet: an empty list may only be an unread one. */
  known: boolean
  /** Why the newest messages could not be read, until the next try. */
  error?: unknown
  older: 'idle' | 'loading' | 'failed'
}

const threads = new Map<string, Thread>()
/** For each catch-up under way, whether something has called for another since it began. */
const catchingUp = new Map<string, { again: boolean }>()

export const threadsChanged = createSignal()
export const messagesArrived = createSignal<Message[]>()

const hasContent = ({ body, photo }: Message): boolean => Boolean(body || photo)
const stamp = (message: Message): HeldMessage => ({ ...message, receivedAt: Date.now() })

export function threadOf(id: string): Thread {
  const held = threads.get(id)
  if (held) return held
  const copy = readCopy(listMessages, { id }) as HeldMessage[] | undefined
  const thread: Thread = { messages: copy ?? [], known: Boolean(copy), older: 'idle' }
  threads.set(id, thread)
  return thread
}

function update(id: string, fields: Partial<Thread>): void {
  const thread = { ...threadOf(id), ...fields }
  threads.set(id, thread)
  if (fields.messages && thread.known)
    keepCopy(listMessages, { id }, thread.messages.slice(-PAGE_SIZE))
  threadsChanged.emit()
}

async function readPage(id: string, before?: number, limit = PAGE_SIZE): Promise<HeldMessage[]> {
  return (await call(listMessages, { id, before, limit })).items.map(stamp)
}

/** Reads the newest page. One asked for meanwhile is read afterwards, since it may be newer still. */
export async function catchUp(id: string): Promise<void> {
  const running = catchingUp.get(id)
  if (running) return void (running.again = true)
  const run = { again: false }
  catchingUp.set(id, run)
  if (threadOf(id).error) update(id, { error: undefined })
  try {
    const page = await readPage(id)
    update(id, { messages: caughtUp(threadOf(id).messages, page), known: true })
    messagesArrived.emit(page)
  } catch (error) {
    if (error === SIGNED_OUT) return
    update(id, { error })
  } finally {
    catchingUp.delete(id)
  }
  if (run.again) await catchUp(id)
}

/** Reads a thread if the device's messages are behind its row, so that it opens offline too. */
export async function readAhead({ id, lastMessage, closed, other }: Conversation): Promise<void> {
  const { messages } = threadOf(id)
  const isBehind = (messages.at(-1)?.position ?? 0) < (lastMessage?.position ?? 0)
  const holdsErased =
    closed && messages.some((each) => each.senderId === other.id && hasContent(each))
  if (isBehind || holdsErased) await catchUp(id)
}

/** Takes a message from the socket, and fetches whatever it shows to have been missed. */
export function receive(message: Message): void {
  const id = message.conversationId
  const { messages: held, known } = threadOf(id)
  const messages = merged(held, [stamp(message)])
  update(id, { messages })
  messagesArrived.emit([message])
  const isShort = messages.length < PAGE_SIZE && messages[0]?.position !== 1
  if (!known || isShort || hasGap(messages)) void catchUp(id)
}

export const hasOlder = ({ messages }: Thread): boolean => (messages[0]?.position ?? 1) > 1

export async function loadOlder(id: string): Promise<void> {
  const thread = threadOf(id)
  if (thread.older === 'loading' || !hasOlder(thread)) return
  update(id, { older: 'loading' })
  try {
    const page = await readPage(id, thread.messages[0]?.position)
    update(id, { messages: extended(threadOf(id).messages, page), older: 'idle' })
  } catch (error) {
    if (error !== SIGNED_OUT) update(id, { older: 'failed' })
  }
}

/** Reads one message again, for fresh urls to its photo. */
export async function reread({ conversationId: id, position }: Message): Promise<void> {
  const page = await readPage(id, position + 1, 1)
  update(id, { messages: extended(threadOf(id).messages, page) })
}

/** When its screen closes, a thread keeps only its newest page in memory. */
export const releaseOlder = (id: string): void => {
  const held = threads.get(id)
  if (held) threads.set(id, { ...held, messages: held.messages.slice(-PAGE_SIZE), older: 'idle' })
}

export const forgetThreads = (): void => threads.clear()
