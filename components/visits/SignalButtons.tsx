import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { signals, type Visit } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { useSendVisitSignalMutation } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { isAskedIfComing } from '@/lib/visits/stillComing'
import { firstName, signalLabels } from '@/lib/visits/wording'

const ICONS = { on_my_way: 'walk', running_late: 'time-outline' } as const

export function SignalButtons({ visit }: { visit: Visit }): ReactElement {
  const { side } = visit
  const [send] = useSendVisitSignalMutation()
  const isNextStep = !isAskedIfComing(visit, useNow()) && !visit.signals[side]
  const offered = visit.isVideo ? (['running_late'] as const) : signals
  return (
    <ButtonRow>
      {offered.map((signal) => {
        const isSent = visit.signals[side] === signal
        return (
          <Button
            key={signal}
            small
            needsNetwork
            className="min-h-12 rounded-2xl"
            variant={signal === 'on_my_way' && isNextStep ? 'primary' : 'soft'}
            icon={isSent ? 'checkmark' : ICONS[signal]}
            label={signalLabels[signal]}
            spokenLabel={isSent ? `${signalLabels[signal]}, sent` : undefined}
            onPress={async () => {
              await send({ id: visit.id, signal }).unwrap()
              const name = firstName(visit.counterpart.name)
              const isUntold = side === 'owner' && visit.isGuest
              toast.success(isUntold ? `${name} sees this on their link` : `${name} has been told`)
            }}
          />
        )
      })}
    </ButtonRow>
  )
}
