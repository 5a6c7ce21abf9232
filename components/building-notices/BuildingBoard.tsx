import uniqBy from 'lodash/uniqBy'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Site } from '@/contract/tickets/records'
import { dayOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'

import { FaultLine, NoticeLine } from './BoardLines'

const TITLE = 'In your building'

interface Props {
  homes: Site[]
  /** Above the report form: it starts with less, and a ticket opens in the form's place. */
  brief?: boolean
}

/** The notices and the open common-area faults where a resident lives. It takes no room otherwise. */
export function BuildingBoard({ homes, brief = false }: Props): ReactElement | null {
  const now = useNow()
  const [isOpen, setOpen] = useState(false)
  const placeOf = ({ title }: Site): string | undefined => (homes.length > 1 ? title : undefined)
  // A device that is offline hears nothing of a last day passing.
  const notices = uniqBy(
    homes.flatMap((home) => home.notices.map((notice) => ({ notice, place: placeOf(home) }))),
    'notice.id'
  ).filter(({ notice }) => notice.until >= dayOf(now))
  const faults = homes.flatMap((home) =>
    home.commonFaults.map((fault) => ({ fault, place: placeOf(home) }))
  )
  if (notices.length + faults.length === 0) return null

  const ofEach = brief ? 1 : 2
  const hidden = notices.slice(ofEach).length + faults.slice(ofEach).length
  const shown = isOpen ? undefined : ofEach
  const isClipped = brief && !isOpen
  const canOpen = hidden > 0 || brief
  const toggleLabel = isOpen ? 'Less' : hidden ? `${hidden} more` : 'More'

  return (
    <View role="group" aria-label={TITLE} className="gap-2.5 rounded-2xl bg-info-soft p-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" tone="info" role="heading" aria-level={2} className="shrink">
          {TITLE}
        </Text>
        {canOpen && (
          <Touchable
            aria-label={`${TITLE}: ${toggleLabel}`}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
            className="-my-3 flex-row items-center justify-end gap-1 pl-3">
            <Text variant="label" tone="info">
              {toggleLabel}
            </Text>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="info" />
          </Touchable>
        )}
      </View>
      {notices.slice(0, shown).map((line) => (
        <NoticeLine key={line.notice.id} {...line} now={now} isClipped={isClipped} />
      ))}
      {faults.slice(0, shown).map((line) => (
        <FaultLine key={line.fault.id} {...line} now={now} isClipped={isClipped} replaces={brief} />
      ))}
    </View>
  )
}
