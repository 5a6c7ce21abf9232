import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { joinLinkPath } from '@/contract/joining'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { noticesLink } from '@/lib/building-notices/links'
import { openLink } from '@/lib/navigation'

import { PropertyRows } from './PropertyField'

interface Props {
  properties: { id: string; title: string }[]
  /** Without it, the join link asks which building first. */
  propertyId?: string
}

/** The ways to reach a whole building at once. */
export function BuildingButtons({ properties, propertyId }: Props): ReactElement {
  const sheet = useDisclosure()

  function openJoinLink(id: string): void {
    sheet.onClose()
    openLink(joinLinkPath(id))
  }

  return (
    <>
      <ButtonRow>
        <Button
          small
          variant="soft"
          icon="qr-code-outline"
          label="Share join link"
          onPress={propertyId ? () => openJoinLink(propertyId) : sheet.open}
        />
        <Button
          small
          variant="soft"
          icon="megaphone-outline"
          label="Notices"
          onPress={() => openLink(noticesLink(propertyId))}
        />
      </ButtonRow>
      <Sheet {...sheet} title="Which building?" subtitle="Each has a link of its own.">
        <PropertyRows properties={properties} value="" onChange={openJoinLink} />
      </Sheet>
    </>
  )
}
