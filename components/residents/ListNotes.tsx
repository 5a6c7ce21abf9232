import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import type { ResidentCounts } from '@/hooks/residents/useResidentList'
import type { ResidentView } from '@/lib/residents/filter'
import { shareWithEveryone } from '@/lib/residents/messages'
import { plural } from '@/utils/text'

interface Props {
  view: ResidentView
  onView: (view: ResidentView) => void
  counts?: ResidentCounts
  propertyTitle?: string
}

export const NOTE_BUTTON = {
  small: true,
  variant: 'link',
  className: '-my-2 -ml-2 self-start'
} as const

/** What the team should know or do about the view that is open. */
export function ListNotes({ view, onView, counts, propertyTitle }: Props): ReactElement | null {
  if (view === 'notJoined') {
    return counts?.notJoined === 0 ? null : (
      <Callout message="Their beds are kept. They can report repairs once they sign in with their number.">
        <Button
          {...NOTE_BUTTON}
          icon="share-outline"
          label="Send everyone a message"
          onPress={() => shareWithEveryone(propertyTitle)}
        />
      </Callout>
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
