import type { ReactElement } from 'react'

import { Row, Rows } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { WithBuildings } from '@/components/tickets/WithBuildings'
import { openLink } from '@/lib/navigation'

/** A manager has no Properties tab from which to share a listing. */
export default function ChooseListingScreen(): ReactElement {
  return (
    <WithBuildings title="Share a listing" whenNone="The owner chooses which ones you manage.">
      {({ title, buildings }) => (
        <Screen title={title}>
          <Rows>
            {buildings.map((building) => (
              <Row
                key={building.id}
                icon="business-outline"
                title={building.title}
                onPress={() => openLink(`/properties/${building.id}/share`)}
              />
            ))}
          </Rows>
        </Screen>
      )}
    </WithBuildings>
  )
}
