import { Fragment, type ReactElement, type ReactNode } from 'react'

import { Button, type ButtonProps } from '@/components/common/Button'
import { answerOf, type Query } from '@/components/common/QueryState'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import type { Page } from '@/contract/paging'
import { messageOf, statusOf } from '@/lib/api/errors'
import { openLink } from '@/lib/navigation'

const ROWS_SHOWN = 3

interface Props<Item> {
  title: string
  query: Query<{ pages: Page<Item>[] }>
  /** The rows to show when the server is out of reach, which may not be all. */
  kept: () => Item[]
  renderItem: (item: Item) => ReactElement
  /** The sentence for an empty list. */
  empty: string
  /** The screen with the whole list. */
  link: string
  action?: ButtonProps
  /** Follows the rows. */
  children?: ReactNode
}

/** The first rows of a list, as one section of a page. */
export function ListPreview<Item extends { id: string }>({
  title,
  query,
  kept,
  renderItem,
  empty,
  link,
  action,
  children
}: Props<Item>): ReactElement {
  const page = answerOf(query)?.pages[0]
  const isOffline = !page && !!query.error && statusOf(query.error) === 0
  const hasFailed = !page && !!query.error && !isOffline && !query.isFetching
  const rows = page?.items ?? (isOffline ? kept() : [])
  return (
    <Section
      ruled
      title={title}
      action={action && <Button small variant="link" className="-my-2.5" {...action} />}
      className="gap-0 pt-4">
      {!page && !hasFailed && !isOffline && <Skeleton shape="rows" count={1} />}
      {hasFailed && (
        <>
          <Text variant="detail" className="pt-2">
            {messageOf(query.error)}
          </Text>
          <Button
            small
            variant="link"
            label="Retry"
            spokenLabel={`Retry ${title.toLowerCase()}`}
            onPress={() => void query.refetch()}
            className="self-start px-0"
          />
        </>
      )}
      {page?.items.length === 0 && (
        <Text variant="detail" className="py-2">
          {empty}
        </Text>
      )}
      {rows.slice(0, ROWS_SHOWN).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {isOffline && (
        <Text variant="detail" className="py-2">
          {rows.length ? 'Reconnect to see the whole list.' : 'Reconnect to see this list.'}
        </Text>
      )}
      {!!page && page.items.length > ROWS_SHOWN && (
        <Button
          small
          variant="soft"
          label={`See all ${title.toLowerCase()}`}
          onPress={() => openLink(link)}
          className="my-1"
        />
      )}
      {children}
    </Section>
  )
}
