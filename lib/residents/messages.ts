import { formatPhone } from '@/contract/contacts'
import type { Resident } from '@/contract/residents'
import { API_URL } from '@/lib/api/address'
import { shareText } from '@/lib/device/share'

/** The server texts no number that is unproven, so the team sends this from an app of their choice. */
export const shareWithResident = ({
  name,
  phone,
  propertyTitle
}: Pick<Resident, 'name' | 'phone' | 'propertyTitle'>): Promise<void> =>
  shareText(
    `Hi ${name}, I have added you as a resident of ${propertyTitle}, so you can report repairs from your phone. Sign in with ${phone ? formatPhone(phone) : 'your number'} to accept: ${API_URL}/app/`
  )
