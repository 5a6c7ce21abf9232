import type { Notice } from '../notices'

export interface PushGateway {
  /** Remembers a device's token for as long as that sign-in lasts. */
  register(token: string, sessionId: string): Promise<void>
  notify(userId: string, payload: Notice): Promise<void>
}
