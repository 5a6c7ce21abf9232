import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { ChoiceChips, type Option } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { Sheet } from '@/components/common/Sheet'
import { NOBODY } from '@/contract/tickets/inputs'
import type { Disclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import type { InboxFilters } from '@/hooks/tickets/useInbox'
import { useTicketCandidatesQuery, useTicketSitesQuery } from '@/lib/api/tickets'
import { plural } from '@/utils/text'

import { CATEGORY_OPTIONS } from '../looks'

export interface Facet {
  name: keyof InboxFilters
  label: string
  options: Option<string>[]
}

/** What the inbox can be narrowed by. Nothing is read until it is `wanted`. */
export function useFacets(wanted: boolean): Facet[] {
  const me = useMe()
  const sites = useTicketSitesQuery(undefined, { skip: !wanted }).data?.items ?? []
  const team = useTicketCandidatesQuery({}, { skip: !wanted }).data?.items ?? []
  const people = team.map(({ id, name }) => ({ value: id, label: id === me.id ? 'Me' : name }))
  return [
    { name: 'category', label: 'Category', options: CATEGORY_OPTIONS },
    {
      name: 'assigneeId',
      label: 'Assigned to',
      options: [{ value: NOBODY, label: 'Unassigned' }, ...people]
    },
    {
      name: 'propertyId',
      label: 'Property',
      options: sites.map(({ id, title }) => ({ value: id, label: title }))
    }
  ]
}

interface Props extends Disclosure {
  facets: Facet[]
  filters: InboxFilters
  onChange: (filters: InboxFilters) => void
  matches: number | undefined
}

export const FilterSheet = ({
  facets,
  filters,
  onChange,
  matches,
  ...sheet
}: Props): ReactElement => (
  <Sheet
    {...sheet}
    title="Filter tickets"
    footer={
      <ButtonRow>
        <Button variant="outline" label="Clear" onPress={() => onChange({})} />
        <Button
          label={`Show ${matches === undefined ? 'tickets' : plural(matches, 'ticket')}`}
          onPress={sheet.onClose}
        />
      </ButtonRow>
    }>
    {facets.map(({ name, label, options }) => (
      <Field key={name} label={label}>
        <ChoiceChips
          label={label}
          options={options}
          value={filters[name]}
          onChange={(value) =>
            onChange({ ...filters, [name]: value === filters[name] ? undefined : value })
          }
        />
      </Field>
    ))}
  </Sheet>
)
