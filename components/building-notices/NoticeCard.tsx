import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { BuildingNotice } from '@/contract/building-notices'
import { editNoticeLink } from '@/lib/building-notices/links'
import { buildingsPhrase, untilPhrase, writtenPhrase } from '@/lib/building-notices/wording'
import { shareText } from '@/lib/device/share'
import { openLink } from '@/lib/navigation'

const SPOKEN_LENGTH = 40

interface Props {
  notice: BuildingNotice
  now: number
  onWithdraw: () => void
}

export function NoticeCard({ notice, now, onWithdraw }: Props): ReactElement {
  const { id, text, until, author, canEdit } = notice
  const named = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: `${label}: ${text.slice(0, SPOKEN_LENGTH)}`
  })
  return (
    <Card>
      <Text className="font-medium">{text}</Text>
      <View className="gap-0.5">
        <IconLine icon="business-outline" text={buildingsPhrase(notice)} />
        <IconLine icon="calendar-outline" text={untilPhrase(until, now)} />
        <IconLine icon="person-outline" text={`${writtenPhrase(notice, now)} by ${author?.name}`} />
        {!canEdit && (
          <IconLine
            icon="lock-closed-outline"
            text="It also runs where you are not a manager, so you cannot edit it."
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          small
          variant="soft"
          icon="share-outline"
          {...named('Share')}
          onPress={() => shareText(text)}
        />
        {canEdit && (
          <Button
            small
            variant="soft"
            {...named('Edit')}
            onPress={() => openLink(editNoticeLink(id))}
          />
        )}
        <Button
          small
          needsNetwork
          variant="dangerLink"
          {...named('Withdraw')}
          onPress={onWithdraw}
          className="ml-auto"
        />
      </View>
    </Card>
  )
}
