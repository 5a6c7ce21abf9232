import countBy from 'lodash/countBy'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { MultiChips, type Option } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { QueryState } from '@/components/common/QueryState'
import { IconLine } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { OptionRows } from '@/components/tickets/OptionRows'
import type { ManagedProperties } from '@/contract/rights'
import { includesAll, type StaffMember } from '@/contract/staff'
import type { Disclosure } from '@/hooks/common/useDisclosure'
import { useEveryOwnListing } from '@/hooks/staff/useEveryOwnListing'
import { useUpdateStaffMemberMutation } from '@/lib/api/staff'
import { toast } from '@/lib/toast'

import { isManager } from './managers'

const SCOPES = [
  { value: true, label: 'All properties', detail: 'Also those that you add later' },
  { value: false, label: 'Only the ones I choose' }
]

const CAN = [
  'Log, assign and complete tickets, and see what repairs cost',
  'Answer visit requests and show rooms',
  'Add residents, change their stays and post notices',
  'Call residents and visitors'
]
const CANNOT = [
  'Cannot see income, payments or chats',
  'Cannot change prices, listings or your staff'
]

/** Listings that share a title are told apart by their address. */
function listingOptions(
  listings: { id: string; title: string; address: string }[]
): Option<string>[] {
  const uses = countBy(listings, 'title')
  return listings.map(({ id, title, address }) => ({
    value: id,
    label: uses[title] === 1 ? title : `${title}, ${address}`
  }))
}

function ListingChips({
  value,
  onChange
}: {
  value: string[]
  onChange: (ids: string[]) => void
}): ReactElement {
  return (
    <QueryState query={useEveryOwnListing()} skeleton="rows">
      {({ pages }) => {
        const options = listingOptions(pages.flatMap(({ items }) => items))
        return options.length ? (
          <MultiChips label="Properties" options={options} value={value} onChange={onChange} />
        ) : (
          <Callout message="You have no properties yet. Add one first, or choose all." />
        )
      }}
    </QueryState>
  )
}

export function ManagerSheet({
  member,
  visible,
  onClose
}: Omit<Disclosure, 'open'> & { member: StaffMember }): ReactElement {
  const [update] = useUpdateStaffMemberMutation()
  const [draft, setDraft] = useState<{ isAll: boolean; ids: string[] }>()
  const saved = member.manages
  const { isAll, ids } = draft ?? { isAll: saved === 'all', ids: saved === 'all' ? [] : saved }
  const manages: ManagedProperties = isAll ? 'all' : ids
  const hasChosen = isManager({ manages })

  function close(): void {
    onClose()
    setDraft(undefined)
  }

  async function save(): Promise<void> {
    await update({ userId: member.id, manages }).unwrap()
    toast.success(isManager(member) ? 'Saved' : `${member.name} is now a manager`)
    close()
  }

  return (
    <Sheet
      visible={visible}
      onClose={close}
      title="Manager"
      subtitle={`What ${member.name} can do at the properties that you choose`}
      offlineReason="Reconnect to change your staff."
      footer={
        <>
          {hasChosen && !includesAll(manages, saved) && (
            <Callout message="Visits that they were to show at the other properties pass to you." />
          )}
          <Button
            needsNetwork
            label={isManager(member) ? 'Save properties' : 'Make manager'}
            disabled={!hasChosen}
            onPress={save}
          />
        </>
      }>
      <View className="gap-1.5">
        {CAN.map((text) => (
          <IconLine key={text} icon="checkmark-circle" tone="success" text={text} />
        ))}
        {CANNOT.map((text) => (
          <IconLine key={text} icon="close-circle-outline" text={text} />
        ))}
      </View>
      <Field label="Which properties?">
        <OptionRows
          label="Which properties?"
          options={SCOPES}
          value={isAll}
          onChange={(all) => setDraft({ isAll: all, ids })}
        />
      </Field>
      {!isAll && <ListingChips value={ids} onChange={(next) => setDraft({ isAll, ids: next })} />}
    </Sheet>
  )
}
