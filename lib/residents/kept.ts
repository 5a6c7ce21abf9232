import { MAX_PAGE_SIZE, type Page } from '@/contract/paging'
import { listResidents, type Resident } from '@/contract/residents'
import { readCopy } from '@/lib/offline/copies'

/** The arguments of the unfiltered list. With no property, the device keeps it unopened. */
export const wholeList = (propertyId?: string): { propertyId?: string; limit: number } => ({
  propertyId,
  limit: MAX_PAGE_SIZE
})

/** One property's share of the list that the device keeps, which may be cut short. */
export function keptResidentsAt(propertyId: string): Page<Resident> | undefined {
  const kept = readCopy(listResidents, wholeList()) as Page<Resident> | undefined
  if (!kept) return undefined
  const items = kept.items.filter((resident) => resident.propertyId === propertyId)
  // The list goes property by property, so only its last one can be incomplete.
  const mayGoOn = items.length === 0 || items.at(-1) === kept.items.at(-1)
  return { items, nextCursor: mayGoOn ? kept.nextCursor : null }
}
