import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Chip, ChipRow, ChoiceChips, type Option } from '@/components/common/Chip'
import { IconButton } from '@/components/common/IconButton'
import { SearchBox } from '@/components/common/SearchBox'
import type { TicketCounts } from '@/contract/tickets/records'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import type { Inbox } from '@/hooks/tickets/useInbox'
import { noticesLink } from '@/lib/building-notices/links'
import { openLink } from '@/lib/navigation'
import { schedulesLink } from '@/lib/schedules/wording'
import type { InboxView } from '@/lib/tickets/inboxLink'

import { statusOptions } from '../looks'
import { MenuSheet } from '../sheets/MenuSheet'
import { FilterSheet, useFacets } from './FilterSheet'

function viewsOf(counts: TicketCounts | undefined, isSearching: boolean): Option<InboxView>[] {
  const all = counts && counts.open + counts.completed + counts.cancelled
  return [
    ...(isSearching ? [{ value: 'all' as const, label: 'All', count: all }] : []),
    { value: 'open', label: 'Open', count: counts?.open },
    { value: 'overdue', label: 'Overdue', count: counts?.overdue },
    ...statusOptions(counts)
  ]
}

export function InboxHeader({
  inbox,
  onSelect
}: {
  inbox: Inbox
  onSelect: () => void
}): ReactElement {
  const { filters, setFilters, view } = inbox
  const isOwner = useMe().role === 'owner'
  const filterSheet = useDisclosure()
  const menu = useDisclosure()
  const facets = useFacets(filterSheet.visible || inbox.isFiltered)
  const views = viewsOf(inbox.counts, inbox.isSearching)
  // A filter stays removable when its choice is gone, such as a property that is no longer theirs.
  const applied = facets
    .filter(({ name }) => filters[name])
    .map(({ name, label, options }) => ({
      name,
      label: options.find(({ value }) => value === filters[name])?.label ?? label
    }))

  return (
    <>
      <View className="flex-row items-center gap-2">
        <SearchBox
          label="Search tickets"
          value={inbox.typed}
          onChangeText={inbox.search}
          className="flex-1"
        />
        <IconButton
          variant="soft"
          icon="options-outline"
          label="Filters"
          count={applied.length}
          onPress={filterSheet.open}
        />
        <IconButton variant="soft" icon="ellipsis-horizontal" label="More" onPress={menu.open} />
      </View>
      <ChoiceChips scroll label="Status" options={views} value={view} onChange={inbox.setView} />
      {applied.length > 0 && (
        <ChipRow scroll label="Filters in use. Tap one to remove it.">
          {applied.map(({ name, label }) => (
            <Chip
              key={name}
              icon="close"
              label={label}
              onPress={() => setFilters({ ...filters, [name]: undefined })}
              className="border-surface bg-surface"
            />
          ))}
        </ChipRow>
      )}
      <FilterSheet
        {...filterSheet}
        facets={facets}
        filters={filters}
        onChange={setFilters}
        matches={views.find(({ value }) => value === view)?.count}
      />
      <MenuSheet
        {...menu}
        title="Maintenance"
        items={[
          {
            icon: 'checkmark-done-outline',
            title: 'Select several',
            detail: 'Assign them together, or group duplicates',
            onPress: onSelect
          },
          {
            icon: 'megaphone-outline',
            title: 'Notices',
            detail: 'Tell residents before they report it',
            onPress: () => openLink(noticesLink(filters.propertyId))
          },
          {
            icon: 'repeat',
            title: 'Planned work',
            detail: 'Tank cleaning, servicing and the like',
            onPress: () => openLink(schedulesLink(filters.propertyId))
          },
          isOwner && {
            icon: 'wallet-outline',
            title: 'To pay',
            detail: 'What each worker is owed',
            onPress: () => openLink('/payables')
          },
          {
            icon: 'bar-chart-outline',
            title: 'Monthly report',
            detail: 'Speed, costs and ratings',
            onPress: () => openLink('/reports/maintenance')
          },
          isOwner && {
            icon: 'people-outline',
            title: 'Staff',
            detail: 'Your team, tradespeople and quote limits',
            onPress: () => openLink('/staff')
          }
        ]}
      />
    </>
  )
}
