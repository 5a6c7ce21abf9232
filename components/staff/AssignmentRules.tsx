import sortBy from 'lodash/sortBy'
import { useState, type ReactElement } from 'react'

import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { CATEGORY_ICONS } from '@/components/tickets/looks'
import { OptionRows } from '@/components/tickets/OptionRows'
import type { StaffMember } from '@/contract/staff'
import {
  CATEGORY_LABELS,
  ticketCategories,
  type TicketCategory
} from '@/contract/ticket-categories'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useSetAssignmentRuleMutation } from '@/lib/api/staff'
import { announceFailure } from '@/lib/failures'

import { describeTrades } from './trades'

const BY_HAND = { value: null, label: 'I assign these myself' }

export function AssignmentRules({ team }: { team: StaffMember[] }): ReactElement {
  const sheet = useDisclosure()
  const [category, setCategory] = useState<TicketCategory>('plumbing')
  const [setRule] = useSetAssignmentRuleMutation()
  const assigneeOf = (each: TicketCategory): StaffMember | undefined =>
    team.find(({ automaticFor }) => automaticFor.includes(each))
  const current = assigneeOf(category)
  const people = sortBy(team, ({ trades }) => !trades.includes(category)).map(
    ({ id, name, trades }) => ({ value: id, label: name, detail: describeTrades(trades) })
  )

  function edit(each: TicketCategory): void {
    setCategory(each)
    sheet.open()
  }

  function choose(assigneeId: string | null): void {
    setRule({ category, assigneeId })
      .unwrap()
      .then(sheet.onClose, (error) => announceFailure(error, () => choose(assigneeId)))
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
        <OptionRows<string | null>
          label="Who gets them"
          options={[BY_HAND, ...people]}
          value={current?.id ?? null}
          onChange={choose}
        />
      </Sheet>
    </Section>
  )
}
