import { chatLink } from '@/contract/chat'
import { useAction, type Action } from '@/hooks/common/useAction'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useOpenConversationMutation } from '@/lib/api/chat'

/** Opens the conversation about a listing, starting it if need be. An owner names the tenant. */
export function useOpenChat(about: { propertyId: string; tenantId?: string }): Action {
  const [open] = useOpenConversationMutation()
  const { openLink } = useScreenLinks()
  return useAction(async () => openLink(chatLink((await open(about).unwrap()).id)))
}
