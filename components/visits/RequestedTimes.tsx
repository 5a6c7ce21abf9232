import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { VisitSummary } from '@/contract/visits'
import { dayAndTime } from '@/lib/visits/times'
import { plural } from '@/utils/text'

import type { Answering } from './useAnswering'

/** A request's times, each with its warnings and its own Confirm. */
export const RequestedTimes = ({
  visit,
  answering: { check, confirm }
}: {
  visit: VisitSummary
  answering: Answering
}): ReactElement => (
  <View className="gap-2">
    {visit.choices.map(({ start, rivals = 0 }, rank) => {
      const { whyNot, warning } = check(visit, start)
      return (
        <View key={visit.id + start} className="gap-1 rounded-xl bg-surface py-2 pl-3 pr-2">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              {visit.choices.length > 1 && (
                <Text variant="caption">{rank ? 'Backup' : 'First choice'}</Text>
              )}
              <Text variant="strong" className="leading-5">
                {dayAndTime(start)}
              </Text>
            </View>
            <Button
              small
              needsNetwork
              variant={rank ? 'outline' : 'primary'}
              label="Confirm"
              spokenLabel={`Confirm ${visit.counterpart.name}, ${dayAndTime(start)}`}
              disabled={!!whyNot}
              onPress={() => confirm(visit, start)}
            />
          </View>
          {rivals > 0 && (
            <IconLine
              icon="people"
              tone="accent"
              text={`${plural(rivals, 'other request')} for this time`}
            />
          )}
          {!!whyNot && <IconLine icon="ban" tone="danger" text={whyNot} />}
          {!!warning && <IconLine icon="warning" tone="warning" text={warning} />}
        </View>
      )
    })}
  </View>
)
