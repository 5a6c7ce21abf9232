import type { RequestGroup, VisitSummary } from '@/contract/visits'
import { useRequestGroupsQuery } from '@/lib/api/visits'

/** The groups that can be confirmed together, each by the id of its first request in the list. */
export function useRequestGroups(visits: VisitSummary[]): Map<string, RequestGroup> {
  const waiting = visits.filter(({ status }) => status === 'pending')
  const hasRivals = waiting.some(({ choices }) => choices[0]?.rivals)
  const { currentData } = useRequestGroupsQuery(undefined, { skip: !hasRivals })
  const groups = new Map<string, RequestGroup>()
  for (const group of currentData?.items ?? []) {
    const first = waiting.find((visit) => group.requests.some(({ id }) => id === visit.id))
    if (first) groups.set(first.id, group)
  }
  return groups
}
