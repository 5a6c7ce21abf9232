import upperFirst from 'lodash/upperFirst'
import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { colors, tones } from '@/constants/theme'
import { formatTime } from '@/contract/time'
import { useAction } from '@/hooks/common/useAction'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { useOnline } from '@/hooks/common/useOnline'
import { useCan } from '@/hooks/tickets/useCan'
import { useSayOnMyWayMutation } from '@/lib/api/jobs'
import { formatMoment, waitedFor } from '@/lib/tickets/phrases'

import type { Look } from '../looks'
import type { TicketPartProps } from '../sheets/TicketSheets'

interface StepProps extends Look {
  label: string
  /** What was last said of it. */
  value?: string | null
  disabled?: boolean
  onPress: () => unknown
}

/** Each has a colour and a picture of its own, so that it can be known without reading. */
function Step({ icon, tone, label, value, disabled, onPress }: StepProps): ReactElement {
  const { run, pending } = useAction(onPress)
  const { ground, text } = tones[tone]
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      aria-busy={pending}
      disabled={disabled}
      onPress={run}
      className="min-h-20 grow basis-[45%] items-center justify-center rounded-2xl p-2"
      style={{ backgroundColor: colors[ground] }}>
      {pending ? (
        <ActivityIndicator aria-hidden color={colors[text]} className="h-[30px]" />
      ) : (
        <Icon name={icon} size={30} color={text} />
      )}
      <Text variant="strong" className="text-center">
        {label}
      </Text>
      {!!value && <Text className="text-center text-sm">{value}</Text>}
    </Touchable>
  )
}

/** What a worker can say besides the next step, which is the large button below. */
export function TaskSteps({ ticket, show }: TicketPartProps): ReactElement | null {
  const { id, repairAt, onMyWayAt, quotes } = ticket
  const now = useNow()
  const can = useCan(ticket)
  const isOnline = useOnline()
  const awaited = waitedFor(ticket, useMe().role)
  const [sayOnMyWay] = useSayOnMyWayMutation()
  if (!can('plan')) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      <Step
        icon="calendar"
        tone="info"
        label={repairAt ? `Time${ticket.isRepairAgreed ? ' agreed' : ''}` : 'Set time'}
        value={repairAt && formatMoment(repairAt, now)}
        onPress={() => show('repairTime')}
      />
      <Step
        icon={onMyWayAt ? 'checkmark-circle' : 'bicycle'}
        tone="success"
        label="On my way"
        value={onMyWayAt && `Sent ${formatTime(onMyWayAt)}`}
        disabled={!isOnline}
        onPress={() => onMyWayAt ?? sayOnMyWay({ id })}
      />
      {can('quote') && (
        <Step
          icon="cash"
          tone="accent"
          label={quotes?.length ? 'New quote' : 'Quote'}
          onPress={() => show('quote')}
        />
      )}
      <Step
        icon="pause-circle"
        tone="warning"
        label={awaited ? 'Waiting for' : 'Need to wait'}
        value={awaited && upperFirst(awaited)}
        onPress={() => show('waiting')}
      />
    </View>
  )
}
