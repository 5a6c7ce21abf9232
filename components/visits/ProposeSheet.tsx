import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { QueryState } from '@/components/common/QueryState'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { MAX_OTHER_TIMES, proposal, type VisitSummary } from '@/contract/visits'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useOffering } from '@/hooks/visits/useOffering'
import { useProposeVisitTimeMutation } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { dayAndTime } from '@/lib/visits/times'
import { firstName } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

import { OfferedTimes } from './OfferPicker'

const reasonOnly = proposal.pick({ reason: true })

interface Props {
  visit: VisitSummary
  visible: boolean
  onClose: () => void
}

export function ProposeSheet({ visit, ...sheet }: Props): ReactElement {
  const { id, slotStart, counterpart } = visit
  const [propose] = useProposeVisitTimeMutation()
  const offering = useOffering({
    ...visit,
    shownBy: visit.hostId,
    insteadOf: [slotStart],
    startsOpen: true,
    opensOnSameDay: true
  })
  const { times } = offering.choice
  const name = firstName(counterpart.name)
  const draftKey = `visit-proposal:${id}`
  const form = useApiForm({
    schema: reasonOnly,
    defaultValues: { reason: '' },
    visible: sheet.visible,
    draftKey,
    async onSubmit({ reason }) {
      await propose({ id, otherTimes: times, reason }).unwrap()
      toast.success('New time proposed', { body: `${name} has been told.` })
      sheet.onClose()
    }
  })

  return (
    <Sheet
      {...sheet}
      title="Propose a new time"
      subtitle={`Pick up to ${MAX_OTHER_TIMES}. ${dayAndTime(slotStart)} stands until ${name} takes one.`}
      offlineReason="Reconnect to send this."
      footer={
        <Button
          needsNetwork
          label={times.length ? `Propose ${plural(times.length, 'time')}` : 'Pick a time'}
          disabled={!times.length}
          onPress={form.submit}
        />
      }>
      <RestoredDraft draftKeys={[draftKey]} onDiscard={form.discard} />
      <FormText
        form={form}
        name="reason"
        label="Reason (optional)"
        placeholder="Why it has to move"
      />
      <QueryState query={offering.slots} skeleton="rows">
        {() => <OfferedTimes offering={offering} />}
      </QueryState>
    </Sheet>
  )
}
