import type { IconName } from '@/components/common/Icon'
import type { Role } from '@/contract/endpoint'

export const roleLooks: Record<Role, { label: string; icon: IconName; purpose: string }> = {
  tenant: { label: 'Tenant', icon: 'key-outline', purpose: 'Find, visit and book a home' },
  owner: { label: 'Owner', icon: 'business-outline', purpose: 'List and look after properties' },
  staff: { label: 'Staff', icon: 'construct-outline', purpose: 'Carry out repairs for an owner' }
}
