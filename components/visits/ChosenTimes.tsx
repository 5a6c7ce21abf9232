import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { clockTime, dayAndTime } from '@/lib/visits/times'

interface Props {
  times: string[]
  warningFor: (start: string) => string | undefined
  isAddingBackup: boolean
  /** Absent when no more backups can be offered. */
  onToggleBackup?: () => void
}

/** The request so far, pinned above its button. */
export function ChosenTimes({
  times,
  warningFor,
  isAddingBackup,
  onToggleBackup
}: Props): ReactElement | null {
  const [first, ...backups] = times
  if (!first) return null
  const tight = times.find(warningFor)
  const warning = tight && `${backups.length ? `${clockTime(tight)}: ` : ''}${warningFor(tight)}`
  return (
    <View className="gap-1" aria-live="polite">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong">{dayAndTime(first)}</Text>
          {backups.map((start) => (
            <Text key={start} variant="detail">
              or {dayAndTime(start)}
            </Text>
          ))}
          {isAddingBackup && (
            <Text variant="detail" tone="info">
              Tap a backup time, on any day
            </Text>
          )}
        </View>
        {onToggleBackup && (
          <Button
            small
            variant="soft"
            icon={isAddingBackup ? undefined : 'add'}
            label={isAddingBackup ? 'Never mind' : 'Backup'}
            spokenLabel={isAddingBackup ? undefined : 'Add a backup time'}
            onPress={onToggleBackup}
          />
        )}
      </View>
      {!!warning && <IconLine icon="warning" tone="warning" text={warning} />}
    </View>
  )
}
