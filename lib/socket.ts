import noop from 'lodash/noop'
import { io } from 'socket.io-client'

import { errorBody } from '@/contract/errors'
import { SOCKET_UNAUTHORIZED, socketEvents } from '@/contract/realtime'
import { SECOND } from '@/contract/time'

import { API_URL } from './api/address'
import { NO_CONNECTION } from './api/errors'
import { isOnline, onlineChanged, recheckConnection } from './offline/connectivity'
import { currentCredentials, guardSignIn, renewTokens, tokensRenewed } from './session/credentials'

const ACKNOWLEDGEMENT_TIMEOUT = 10 * SECOND
const PAUSE_AFTER_REFUSAL = 3 * SECOND
const STATUS_OF_CODE: Record<string, number> = {
  server_error: 500,
  too_many: 429,
  unauthorized: 401,
  unavailable: 503
}

/** One socket for the app's whole life, so that listeners outlast reconnects and sign-ins. */
export const socket = io(API_URL, {
  autoConnect: false,
  transports: ['websocket'],
  auth: (give) => give({ token: currentCredentials()?.accessToken })
})

/**
 * Sends an event and resolves with its acknowledgement. Rejects with an `ApiError`: status 0 when
 * none came, 500 for the server's own fault, 503 when it is busy, 429 for too many events, 401 for
 * a token that has run out and 400 for any other refusal.
 */
export async function emit<Answer>(event: string, payload: unknown): Promise<Answer> {
  if (!socket.connected) throw NO_CONNECTION
  const answer: unknown = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT)
    .emitWithAck(event, payload)
    .catch(() => Promise.reject(NO_CONNECTION))
    .finally(guardSignIn())
  const refusal = errorBody.safeParse(answer).data?.error
  if (refusal) throw { ...refusal, status: STATUS_OF_CODE[refusal.code] ?? 400 }
  return answer as Answer
}

/** Keeps the socket connected, with a token that has not run out, until the result is called. */
export function holdSocketOpen(): () => void {
  let renewal: ReturnType<typeof setTimeout> | undefined
  let reconnect: ReturnType<typeof setTimeout> | undefined

  const renew = (): void => void renewTokens(currentCredentials()?.accessToken ?? '').catch(noop)
  const renewInTime = (): void => {
    clearTimeout(renewal)
    renewal = setTimeout(renew, (currentCredentials()?.renewAt ?? 0) - Date.now())
  }
  const connect = (): void => {
    if (isOnline() && !socket.active) socket.connect()
  }
  // Socket.IO comes back by itself from a network failure, but not when the server sends it away.
  const recover = (cause: Error | string): void => {
    if (cause === 'io client disconnect') return
    if (socket.active) return recheckConnection()
    if (cause instanceof Error && cause.message === SOCKET_UNAUTHORIZED) renew()
    clearTimeout(reconnect)
    reconnect = setTimeout(connect, cause instanceof Error ? PAUSE_AFTER_REFUSAL : 0)
  }

  const listeners = [
    onlineChanged.listen((online) => (online ? connect() : socket.disconnect())),
    tokensRenewed.listen(({ accessToken }) => {
      renewInTime()
      if (socket.connected) emit(socketEvents.renewToken, { token: accessToken }).catch(noop)
      else connect()
    })
  ]
  socket.on('connect', renewInTime).on('connect_error', recover).on('disconnect', recover)
  connect()

  return () => {
    listeners.forEach((stop) => stop())
    socket.off('connect', renewInTime).off('connect_error', recover).off('disconnect', recover)
    clearTimeout(renewal)
    clearTimeout(reconnect)
    socket.disconnect()
    socket.sendBuffer = []
  }
}
