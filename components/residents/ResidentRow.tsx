import compact from 'lodash/compact'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { CallButton } from '@/components/common/CallButton'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Resident } from '@/contract/residents'
import { roomLabel } from '@/contract/tickets/wording'
import { openLink } from '@/lib/navigation'
import { residentLink } from '@/lib/residents/links'
import { shareWithResident } from '@/lib/residents/messages'
import { isWaiting, nextDateOf, standingOf } from '@/lib/residents/wording'

interface Props {
  resident: Resident
  /** Ends in a button that invites them, in place of Call. */
  invites?: boolean
}

export function ResidentRow({ resident, invites = false }: Props): ReactElement {
  const { id, name, phone, room } = resident
  const standing = standingOf(resident)
  const facts = compact([room ? roomLabel(room) : 'No room', !standing && nextDateOf(resident)])
  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        onPress={() => openLink(residentLink(id))}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2.5">
        <Avatar name={name} />
        <View className="flex-1">
          <Text className="font-medium">{name}</Text>
          <Text variant="detail">
            {facts.join(' · ')}
            {standing && ' · '}
            {standing && (
              <Text variant="detail" tone={standing.tone} className="font-medium">
                {standing.label}
              </Text>
            )}
          </Text>
        </View>
      </Touchable>
      {invites && isWaiting(resident) ? (
        <IconButton
          variant="soft"
          icon="share-outline"
          label={`Send ${name} a message`}
          onPress={() => shareWithResident(resident)}
        />
      ) : (
        !!phone && <CallButton name={name} phone={phone} />
      )}
    </View>
  )
}
