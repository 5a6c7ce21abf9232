import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { formatRupees } from '@/contract/money'
import { isOpen } from '@/contract/tickets/rules'
import { URGENCY_LABELS } from '@/contract/tickets/terms'
import { useNow } from '@/hooks/common/useNow'
import { useAllowed } from '@/hooks/tickets/useAllowed'
import { useViewer } from '@/hooks/tickets/useViewer'
import { formatMoment, holdUpPhrase } from '@/lib/tickets/phrases'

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

/** What the owner and the assignee decide, each a tap from its sheet. */
export function Plan({ ticket, show }: TicketPartProps): ReactElement | null {
  const now = useNow()
  const { role } = useViewer()
  const may = useAllowed(ticket)
  const { status, assigneeName, urgency, dueAt, repairAt } = ticket
  if (ticket.parentId || status === 'cancelled') return null

  const editCosts = may('editCosts') && ((): void => show('costs'))
  return (
    <View className="flex-row flex-wrap gap-2">
      {isOpen(status) ? (
        <>
          {may('assign') && (
            <Tile
              icon="person-outline"
              label="Assignee"
              value={assigneeName ?? 'Nobody yet'}
              onPress={() => show('assign')}
            />
          )}
          <Tile
            icon="alarm-outline"
            label={`Due · ${URGENCY_LABELS[urgency]}`}
            value={formatMoment(dueAt, now)}
            onPress={may('triage') && (() => show('urgency'))}
          />
          <Tile
            icon="calendar-outline"
            label="Repair time"
            value={repairAt ? formatMoment(repairAt, now) : 'Not set'}
            onPress={() => show('repairTime')}
          />
          <Tile
            icon="pause-circle-outline"
            label="Hold-up"
            value={holdUpPhrase(ticket, role) ?? 'None'}
            onPress={() => show('holdUp')}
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
