import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { Text } from '@/components/common/Text'
import type { Appointment } from '@/contract/visits'
import { clockTime } from '@/lib/visits/times'

export const OwnVisitsOfDay = ({ visits }: { visits: Appointment[] }): ReactElement | null =>
  visits.length ? (
    <Callout tone="accent" icon="calendar" title="Your other visits that day">
      {visits.map(({ start, title, status, visitId }) => (
        <Text key={visitId + start} numberOfLines={1} className="text-sm">
          <Text variant="label">{clockTime(start)}</Text>
          {status === 'pending' && ' (asked)'} · {title}
        </Text>
      ))}
    </Callout>
  ) : null
