import { formatPhone } from '@/contract/contacts'
import type { SentInvitation } from '@/contract/invitations'
import { API_URL } from '@/lib/api/address'
import { shareText } from '@/lib/device/share'
import { toast } from '@/lib/toast'

/** The server texts no one, so the owner passes the word on in an app of their choice. */
export const shareInvitation = ({ name, phone }: SentInvitation): Promise<void> =>
  shareText(
    `Hi ${name}, I have invited you to my maintenance team. Sign in with ${formatPhone(phone)} to accept: ${API_URL}/app/`
  )

export function announceInvited(invitation: SentInvitation): void {
  toast.info(`${invitation.name} is invited`, {
    body: 'Send them a message, so they know to sign in.',
    action: { label: 'Share', onPress: () => void shareInvitation(invitation) }
  })
}
