import sortBy from 'lodash/sortBy'
import { useState, type ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { Icon } from '@/components/common/Icon'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import type { StaffMember } from '@/contract/staff'
import {
  CATEGORY_LABELS,
  ticketCategories,
  type TicketCategory
} from '@/contract/ticket-categories'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useSetAssignmentRuleMutation } from '@/lib/api/staff'

import { describeTrades } from './trades'

const BY_HAND = 'I assign these myself'

const tickIf = (chosen: boolean): ReactElement | null =>
  chosen ? <Icon name="checkmark-circle" size={24} /> : null

export function AssignmentRules({ team }: { team: StaffMember[] }): ReactElement {
  const sheet = useDisclosure()
  const [category, setCategory] = useState<TicketCategory>('plumbing')
  const [setRule] = useSetAssignmentRuleMutation()
  const assigneeOf = (each: TicketCategory): StaffMember | undefined =>
    team.find(({ automaticFor }) => automaticFor.includes(each))
  const current = assigneeOf(category)
  const tradeFirst = sortBy(team, ({ trades }) => !trades.includes(category))

  function edit(each: TicketCategory): void {
    setCategory(each)
    sheet.open()
  }

  async function choose(assigneeId: string | null): Promise<void> {
    await setRule({ category, assigneeId }).unwrap()
    sheet.onClose()
  }

  return (
    <Section ruled title="Automatic assignment" className="gap-1">
      <Text variant="detail">Send a category’s new tickets straight to one person.</Text>
      <Rows>
        {ticketCategories.map((each) => {
          const assignee = assigneeOf(each)
          return (
            <Row
              key={each}
              icon={CATEGORY_ICONS[each]}
              tone={assignee && 'info'}
              title={CATEGORY_LABELS[each]}
              detail={assignee ? `Goes to ${assignee.name}` : 'Off'}
              onPress={() => edit(each)}
            />
          )
        })}
      </Rows>
      <Sheet
        {...sheet}
        title={`${CATEGORY_LABELS[category]} tickets`}
        subtitle={current ? `New ones go to ${current.name}` : 'New ones wait for you'}>
        <Rows>
          <Row
            icon="hand-left-outline"
            title={BY_HAND}
            trailing={tickIf(!current)}
            onPress={() => choose(null)}
          />
          {tradeFirst.map(({ id, name, trades }) => (
            <Row
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              detail={describeTrades(trades)}
              trailing={tickIf(id === current?.id)}
              onPress={() => choose(id)}
            />
          ))}
        </Rows>
      </Sheet>
    </Section>
  )
}
