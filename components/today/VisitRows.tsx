import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { hostLine, moveLine, signalLine } from '@/components/visits/statusLines'
import { visitPath, type Collision, type VisitSummary } from '@/contract/visits'
import type { Confirming } from '@/hooks/visits/useConfirming'
import { callPhone } from '@/lib/device/otherApps'
import { clockTime, dayAndTime, mainTime } from '@/lib/visits/times'
import { plural } from '@/utils/text'

import { OpenButton } from './OpenButton'
import { TodayRow, type Remark } from './TodayRow'

/** The one thing most worth knowing before confirming. The request's own screen has the rest. */
function remarkOn(visit: VisitSummary): Remark | undefined {
  const { choices, earlierNoShows } = visit
  const rivals = choices[0]?.rivals
  if (earlierNoShows) return { tone: 'danger', text: plural(earlierNoShows, 'earlier no-show') }
  if (rivals) return { tone: 'accent', text: `${plural(rivals, 'other request')} for this time` }
  return moveLine(visit) ?? hostLine(visit)
}

interface RequestProps {
  visit: VisitSummary
  confirming: Confirming
}

/** Confirms the first choice, or opens the request when that time cannot be had. */
export function RequestRow({ visit, confirming }: RequestProps): ReactElement {
  const { name } = visit.counterpart
  const start = mainTime(visit)
  const { whyNot } = confirming.check(visit, start)
  return (
    <TodayRow
      title={dayAndTime(start)}
      detail={`${name} · ${visit.isVideo ? 'Video call · ' : ''}${visit.property.title}`}
      remark={whyNot ? { tone: 'danger', text: whyNot } : remarkOn(visit)}
      link={visitPath(visit.id)}
      action={
        whyNot ? (
          <OpenButton label="Answer" link={visitPath(visit.id)} name={name} />
        ) : (
          <Button
            small
            needsNetwork
            label="Confirm"
            spokenLabel={`Confirm ${name}, ${dayAndTime(start)}`}
            onPress={() => confirming.confirm(visit, start)}
          />
        )
      }
    />
  )
}

export function OverlapRow({ collision }: { collision: Collision }): ReactElement {
  const { visitId, start, name, title } = collision
  return (
    <TodayRow
      title={dayAndTime(start)}
      detail={`${name} · ${title}`}
      link={visitPath(visitId)}
      action={<OpenButton label="Change" link={visitPath(visitId)} name={name} />}
    />
  )
}

export function ScheduledVisitRow({ visit }: { visit: VisitSummary }): ReactElement {
  const { name, phone } = visit.counterpart
  return (
    <TodayRow
      time={clockTime(visit.slotStart)}
      title={`${visit.isVideo ? 'Video call with' : 'Visit by'} ${name}`}
      detail={visit.property.title}
      remark={signalLine(visit) ?? hostLine(visit)}
      link={visitPath(visit.id)}
      action={
        !!phone && (
          <IconButton
            variant="soft"
            icon="call"
            label={`Call ${name}`}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  )
}
