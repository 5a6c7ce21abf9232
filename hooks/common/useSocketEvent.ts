import { useEffect, useEffectEvent } from 'react'

import { socket } from '@/lib/socket'

export function useSocketEvent<Payload>(event: string, listener: (payload: Payload) => void): void {
  const onEvent = useEffectEvent(listener)
  useEffect(() => {
    const relay = (payload: Payload): void => onEvent(payload)
    socket.on(event, relay)
    return () => void socket.off(event, relay)
  }, [event])
}
