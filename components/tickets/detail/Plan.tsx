import upperFirst from 'lodash/upperFirst'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { formatRupees } from '@/contract/money'
import { isOpen } from '@/contract/tickets/rules'
import { URGENCY_LABELS } from '@/contract/tickets/terms'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { useCan } from '@/hooks/tickets/useCan'
import { formatMoment, waitedFor } from '@/lib/tickets/phrases'

import type { TicketPartProps } from '../sheets/TicketSheets'

interface TileProps {
  icon: IconName
  label: string
  value: string
  /** False when this person may only read it. */
  onPress: (() => void) | false
}

function Tile({ icon, label, value, onPress }: TileProps): ReactElement {
  const box = 'grow basis-[45%] gap-1 rounded-2xl bg-surface p-3'
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={15} color="muted" />
        <Text variant="caption" className="flex-1">
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={14} color="muted" />}
      </View>
      <Text variant="label">{value}</Text>
    </>
  )
  return onPress ? (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} className={box}>
      {content}
    </Touchable>
  ) : (
    <View className={box}>{content}</View>
  )
}

/** What the team and the assignee decide, each a tap from its sheet. */
export function Plan({ ticket, show }: TicketPartProps): ReactElement | null {
  const now = useNow()
  const { role } = useMe()
  const can = useCan(ticket)
  const { status, assigneeName, urgency, dueAt, repairAt } = ticket
  if (ticket.parentId || status === 'cancelled') return null

  const editCosts = can('editCosts') && ((): void => show('costs'))
  return (
    <View className="flex-row flex-wrap gap-2">
      {isOpen(status) ? (
        <>
          {can('assign') && (
            <Tile
              icon="person-outline"
              label="Assigned to"
              value={assigneeName ?? 'Nobody yet'}
              onPress={() => show('assign')}
            />
          )}
          <Tile
            icon="alarm-outline"
            label={`Due · ${URGENCY_LABELS[urgency]}`}
            value={formatMoment(dueAt, now)}
            onPress={can('triage') && (() => show('urgency'))}
          />
          <Tile
            icon="calendar-outline"
            label="Repair time"
            value={repairAt ? formatMoment(repairAt, now) : 'Not set'}
            onPress={() => show('repairTime')}
          />
          <Tile
            icon="pause-circle-outline"
            label="Waiting for"
            value={upperFirst(waitedFor(ticket, role) ?? 'nothing')}
            onPress={() => show('waiting')}
          />
        </>
      ) : (
        <>
          <Tile
            icon="cube-outline"
            label="Parts"
            value={formatRupees(ticket.partsCost ?? 0)}
            onPress={editCosts}
          />
          <Tile
            icon="hammer-outline"
            label="Labour"
            value={formatRupees(ticket.labourCost ?? 0)}
            onPress={editCosts}
          />
        </>
      )}
    </View>
  )
}
