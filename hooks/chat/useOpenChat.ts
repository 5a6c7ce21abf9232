import { chatLink } from '@/contract/chat'
import { useAction, type Action } from '@/hooks/common/useAction'
import { useOpenConversationMutation } from '@/lib/api/chat'
import { openLink } from '@/lib/navigation'

/** Opens the conversation about a listing, starting it if need be. An owner names the tenant. */
export function useOpenChat(about: { propertyId: string; tenantId?: string }): Action {
  const [open] = useOpenConversationMutation()
  return useAction(async () => openLink(chatLink((await open(about).unwrap()).id)))
}
