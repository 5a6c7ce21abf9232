import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Photo } from '@/components/common/Photo'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { useOwnPropertiesInfiniteQuery } from '@/lib/api/properties'
import { openLink } from '@/lib/navigation'

export function ListingLinks(): ReactElement | null {
  const { data, hasNextPage, fetchNextPage } = useOwnPropertiesInfiniteQuery({})
  const listings = data?.pages.flatMap(({ items }) => items) ?? []
  if (!listings.length) return null
  return (
    <Section ruled title="Each listing" className="gap-1">
      <Text variant="detail">Its own hours, meeting instructions and automatic confirmation.</Text>
      <Rows>
        {listings.map(({ id, title, area, city, cover }) => (
          <Row
            key={id}
            leading={<Photo photo={cover} label="" className="h-11 w-11 rounded-xl" />}
            title={title}
            detail={area ?? city}
            onPress={() => openLink(`/properties/${id}/visit-settings`)}
          />
        ))}
      </Rows>
      {hasNextPage && (
        <Button small variant="link" label="Show more" onPress={() => fetchNextPage()} />
      )}
    </Section>
  )
}
