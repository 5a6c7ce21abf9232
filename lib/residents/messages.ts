import { formatPhone } from '@/contract/contacts'
import type { Resident } from '@/contract/residents'
import { API_URL } from '@/lib/api/address'
import { shareText } from '@/lib/device/share'

// The server texts no number that is unproven, so the team sends these from an app of their choice.

const APP_URL = `${API_URL}/app/`

export const shareWithResident = ({
  name,
  phone,
  propertyTitle
}: Pick<Resident, 'name' | 'phone' | 'propertyTitle'>): Promise<void> =>
  shareText(
    `Hi ${name}, I have added you as a resident of ${propertyTitle}, so you can report repairs from your phone. Sign in with ${phone ? formatPhone(phone) : 'your number'} to accept: ${APP_URL}`
  )

/** For a group, so it names no one. */
export const shareWithEveryone = (propertyTitle = 'your building'): Promise<void> =>
  shareText(
    `You can now report repairs at ${propertyTitle} from your phone. If you have not joined yet, sign in with the number that you gave us, and accept: ${APP_URL}`
  )
