import type { Host, VisitSettings } from '@/contract/visits'

/** A listing's host, unless that is its owner, who is always the first of `hosts`. */
export const managerHosting = ({
  hosts,
  hostId
}: Pick<VisitSettings, 'hosts'> & { hostId: string | null }): Host | undefined =>
  hosts.slice(1).find(({ id }) => id === hostId)
