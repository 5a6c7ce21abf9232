import { useAppSelector } from '@/hooks/common/useAppSelector'
import { residentsApi, useResidentQuery } from '@/lib/api/residents'

/** A resident's query, which answers with their row of a loaded list until the server does. */
export function useResident(id: string) {
  const query = useResidentQuery({ id })
  const currentData = useAppSelector(
    (state) =>
      query.currentData ??
      residentsApi.util
        .selectCachedArgsForQuery(state, 'residents')
        .flatMap((args) => residentsApi.endpoints.residents.select(args)(state).data?.pages ?? [])
        .flatMap(({ items }) => items)
        .find((row) => row.id === id)
  )
  return { ...query, currentData }
}
