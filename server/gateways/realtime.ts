export interface Realtime {
  emit(rooms: string[], event: string, payload: unknown): void
  disconnect(room: string): void
}

export const userRoom = (userId: string): string => `user:${userId}`
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`
