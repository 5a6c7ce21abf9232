import type { Notice } from '../notices'

export interface PushGateway {
  /** Remembers a device's token for as long as that sign-in lasts. */
  register(token: string, sessionId: string): Promise<void>
  /** Given many people, it must not cost a round trip each: a building has a thousand. */
  notify(userIds: string | string[], payload: Notice): Promise<void>
}
