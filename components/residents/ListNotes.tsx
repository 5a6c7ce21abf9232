import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import type { ResidentCounts } from '@/hooks/residents/useResidentList'
import type { ResidentView } from '@/lib/residents/filter'
import { plural } from '@/utils/text'

interface Props {
  view: ResidentView
  onView: (view: ResidentView) => void
  counts?: ResidentCounts
}

export const NOTE_BUTTON = {
  small: true,
  variant: 'link',
  className: '-my-2 -ml-2 self-start'
} as const

/** What the team should know or do about the view that is open. */
export function ListNotes({ view, onView, counts }: Props): ReactElement | null {
  if (view === 'notJoined') {
    return counts?.notJoined === 0 ? null : (
      <Callout message="Their beds are kept. Post the join link in the building’s group, or send each a message." />
    )
  }
  if (!counts?.withoutBed) return null
  return (
    <Callout
      tone="warning"
      title={`${plural(counts.withoutBed, 'person has', 'people have')} no bed`}
      message="They were invited earlier, and every bed is taken on their dates.">
      {view === 'all' && (
        <Button {...NOTE_BUTTON} label="See who" onPress={() => onView('withoutBed')} />
      )}
    </Callout>
  )
}
