import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Row, Rows } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { visitPath, type Collision } from '@/contract/visits'
import { openLink } from '@/lib/navigation'
import { dayAndTime } from '@/lib/visits/times'
import { collisionCauses } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

interface Props {
  collisions: Collision[]
}

const advice = (collisions: Collision[]): string =>
  collisions.some(({ cause }) => cause === 'overlap')
    ? 'Nothing was cancelled. Open one to change its host, or to cancel it and offer other times.'
    : 'Nothing was cancelled. Keep each one, or open it to cancel and offer other times.'

const headline = ({ length }: Collision[]): string =>
  `${plural(length, 'confirmed visit')} no longer ${length === 1 ? 'fits' : 'fit'}`

const CollisionRows = ({ collisions, onOpen }: Props & { onOpen?: () => void }): ReactElement => (
  <Rows>
    {collisions.map(({ visitId, start, name, title, cause }) => (
      <Row
        key={visitId}
        title={dayAndTime(start)}
        detail={`${name} · ${title}\n${collisionCauses[cause]}`}
        onPress={() => {
          onOpen?.()
          openLink(visitPath(visitId))
        }}
      />
    ))}
  </Rows>
)

export const Collisions = ({ collisions }: Props): ReactElement | null =>
  collisions.length ? (
    <Callout tone="warning" title={headline(collisions)} message={advice(collisions)}>
      <CollisionRows collisions={collisions} />
    </Callout>
  ) : null

/** Shown at the moment of the change, when the list at the top of the screen may be out of sight. */
export const CollisionSheet = ({
  collisions,
  ...sheet
}: Props & { visible: boolean; onClose: () => void }): ReactElement => (
  <Sheet
    {...sheet}
    title={headline(collisions)}
    subtitle={advice(collisions)}
    footer={<Button label="Keep them" onPress={sheet.onClose} />}>
    <CollisionRows collisions={collisions} onOpen={sheet.onClose} />
  </Sheet>
)
