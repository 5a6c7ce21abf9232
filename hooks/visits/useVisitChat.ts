import type { Visit } from '@/contract/visits'
import { useOpenChat } from '@/hooks/chat/useOpenChat'

/** Chats are between a tenant and the owner, whoever shows the place. Null where there is none. */
export function useVisitChat(visit: Visit): { label: string; open: () => unknown } | null {
  const { propertyId, tenantId, side, hostId, ownerId, canChat } = visit
  const { run } = useOpenChat({ propertyId, tenantId: side === 'owner' ? tenantId : undefined })
  const label = side === 'tenant' && hostId !== ownerId ? 'Ask owner' : 'Chat'
  return canChat ? { label, open: run } : null
}
