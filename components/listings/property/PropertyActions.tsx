import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { MenuSheet, type MenuItem } from '@/components/tickets/sheets/MenuSheet'
import type { PropertyStatus, PropertySummary } from '@/contract/properties'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { usePauseListing, WHAT_PAUSING_DOES } from '@/hooks/visits/usePauseListing'
import { useDeletePropertyMutation, useUpdatePropertyMutation } from '@/lib/api/properties'
import { openLink } from '@/lib/navigation'
import { toast } from '@/lib/toast'

import { listLinksOf } from './links'

export function PropertyActions({ listing }: { listing: PropertySummary }): ReactElement {
  const { id, title, status } = listing
  const path = `/properties/${id}`
  const [menu, pausing, deleting] = [useDisclosure(), useDisclosure(), useDisclosure()]
  const pause = usePauseListing(id)
  const [update] = useUpdatePropertyMutation()
  const [remove] = useDeletePropertyMutation()
  const { goBack } = useScreenLinks()

  async function reopen(): Promise<void> {
    await update({ id, status: 'available' }).unwrap()
    toast.success('Your listing is live')
  }

  async function deleteListing(): Promise<void> {
    await remove({ id }).unwrap()
    toast.success('Listing deleted')
    goBack()
  }

  const statusChange: Record<PropertyStatus, MenuItem[]> = {
    available: [{ icon: 'pause-outline', title: 'Pause listing', onPress: pausing.open }],
    unavailable: [{ icon: 'play-outline', title: 'Reopen listing', onPress: reopen }],
    draft: []
  }
  const items: MenuItem[] = [
    { icon: 'eye-outline', title: 'View listing', onPress: () => openLink(`${path}/listing`) },
    {
      icon: 'options-outline',
      title: 'Visit settings',
      onPress: () => openLink(`${path}/visit-settings`)
    },
    {
      icon: 'calendar-outline',
      title: 'Past bookings',
      onPress: () => openLink(listLinksOf(id).pastBookings)
    },
    ...statusChange[status],
    { icon: 'trash-outline', tone: 'danger', title: 'Delete listing', onPress: deleting.open }
  ]

  return (
    <>
      <ButtonRow>
        <Button variant="outline" icon="ellipsis-horizontal" label="More" onPress={menu.open} />
        <Button label="Edit listing" onPress={() => openLink(`${path}/edit`)} />
      </ButtonRow>
      <MenuSheet {...menu} title={title} items={items} />
      <ConfirmDialog
        {...pausing}
        needsNetwork
        title="Pause this listing?"
        message={WHAT_PAUSING_DOES}
        confirmLabel="Pause"
        onConfirm={pause}
      />
      <ConfirmDialog
        {...deleting}
        danger
        needsNetwork
        title="Delete this listing?"
        message={`Tenants will no longer find “${title}”, and its upcoming visits will be cancelled. Past bookings and payments stay.`}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={deleteListing}
      />
    </>
  )
}
