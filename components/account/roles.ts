import type { IconName } from '@/components/common/Icon'
import type { Position } from '@/contract/rights'

export const roleLooks: Record<Position, { label: string; icon: IconName; purpose: string }> = {
  tenant: { label: 'Tenant', icon: 'key-outline', purpose: 'Find, visit and book a home' },
  owner: { label: 'Owner', icon: 'business-outline', purpose: 'List and look after properties' },
  manager: { label: 'Manager', icon: 'clipboard-outline', purpose: 'Run an owner’s properties' },
  staff: { label: 'Staff', icon: 'construct-outline', purpose: 'Carry out repairs for an owner' }
}
