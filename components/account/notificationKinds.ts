import type { IconName } from '@/components/common/Icon'
import type { Tone } from '@/constants/theme'
import type { NotificationCategory } from '@/contract/notifications'

export const notificationKinds: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  visits: { icon: 'walk-outline', tone: 'info' },
  tickets: { icon: 'construct-outline', tone: 'warning' },
  bookings: { icon: 'key-outline', tone: 'success' },
  chat: { icon: 'chatbubble-outline', tone: 'accent' },
  account: { icon: 'person-outline', tone: 'neutral' }
}
