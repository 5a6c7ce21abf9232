import type { ReactElement } from 'react'

import { QueryState } from '@/components/common/QueryState'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useTradespeopleQuery } from '@/lib/api/jobs'
import { toast } from '@/lib/toast'

import { AddTradespersonSheet } from './AddTradespersonSheet'
import { TradespersonRow } from './TradespersonRow'

/** With a `title`, it is one part of a longer screen. */
export function TradespeopleSection({ title }: { title?: string }): ReactElement {
  const adding = useDisclosure()
  return (
    <Section ruled={!!title} title={title} className="gap-1">
      <Text variant="detail">People you call in. Each job goes by a link.</Text>
      <QueryState query={useTradespeopleQuery()} skeleton="rows">
        {({ items }) => (
          <Rows>
            {items.map((person) => (
              <TradespersonRow key={person.id} {...person} />
            ))}
            <Row icon="add" title="Add a tradesperson" onPress={adding.open} />
          </Rows>
        )}
      </QueryState>
      <AddTradespersonSheet
        {...adding}
        saveLabel="Save"
        onSaved={({ name }) => {
          adding.onClose()
          toast.success(`${name} is saved`)
        }}
      />
    </Section>
  )
}
