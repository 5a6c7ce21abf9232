import type { Role } from '@/contract/endpoint'
import { useMe } from '@/hooks/common/useMe'

export interface Viewer {
  id: string
  role: Role
}

/** Tickets open only for someone who has picked a role. */
export const useViewer = (): Viewer => useMe() as Viewer
