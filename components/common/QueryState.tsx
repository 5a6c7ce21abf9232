import type { ReactElement, ReactNode } from 'react'

import { isGone } from '@/lib/api/errors'
import { isEmptyList } from '@/lib/offline/fallback'

import { ErrorState, type EmptyStateProps } from './EmptyState'
import { Skeleton, type SkeletonShape } from './Skeleton'

/** The part of an RTK Query hook's result that the kit reads. */
export interface Query<Data> {
  currentData?: Data
  error?: unknown
  isFetching: boolean
  refetch: () => unknown
}

/**
 * A query's answer. RTK Query keeps the old one after a failure, which must not be shown when the
 * record has gone, or when it says that there is nothing.
 */
export const answerOf = <Data,>({ currentData, error }: Query<Data>): Data | undefined =>
  isGone(error) || (error && isEmptyList(currentData)) ? undefined : currentData

export interface WaitingProps {
  skeleton?: SkeletonShape
  /** Replaces parts of the "Not found" state. */
  gone?: Partial<EmptyStateProps>
}

/** What stands in for an answer that is not there: a skeleton, or the error with Retry. */
export const Waiting = ({
  query,
  skeleton,
  gone
}: WaitingProps & { query: Query<unknown> }): ReactElement =>
  query.error && (!query.isFetching || isGone(query.error)) ? (
    <ErrorState error={query.error} onRetry={query.refetch} gone={gone} />
  ) : (
    <Skeleton shape={skeleton} />
  )

interface Props<Data> extends WaitingProps {
  query: Query<Data>
  children: (data: Data) => ReactNode
}

export function QueryState<Data>({ query, children, ...waiting }: Props<Data>): ReactElement {
  const data = answerOf(query)
  return data === undefined ? <Waiting query={query} {...waiting} /> : <>{children(data)}</>
}
