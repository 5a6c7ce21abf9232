import {
  chatEvents,
  postMessage,
  postReadMark,
  type Message,
  type OutgoingMessage,
  type ReadMark
} from '@/contract/chat'
import { api, tagsChanged } from '@/lib/api/base'
import { call } from '@/lib/api/call'
import { statusOf } from '@/lib/api/errors'
import { emit } from '@/lib/socket'
import { store } from '@/lib/store'

/** Some networks block WebSockets, so what the socket cannot carry goes over HTTP. */
async function deliver<Answer>(
  event: string,
  payload: { conversationId: string },
  overHttp: () => Promise<Answer>
): Promise<Answer> {
  try {
    return await emit<Answer>(event, payload)
  } catch (error) {
    if (statusOf(error) !== 0) throw error
    const answer = await overHttp()
    const tags = tagsChanged({ topic: 'conversation', id: payload.conversationId })
    store.dispatch(api.util.invalidateTags(tags))
    return answer
  }
}

export function deliverMessage(message: OutgoingMessage): Promise<Message> {
  const { conversationId: id, ...content } = message
  return deliver(chatEvents.send, message, () => call(postMessage, { id, ...content }))
}

export function deliverReadMark(id: string, upTo: number): Promise<ReadMark> {
  const mark = { conversationId: id, upTo }
  return deliver(chatEvents.read, mark, () => call(postReadMark, { id, upTo }))
}
