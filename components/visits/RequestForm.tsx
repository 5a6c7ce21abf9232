import without from 'lodash/without'
import { useState, type ReactElement } from 'react'

import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormText } from '@/components/common/FormFields'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { dayOf } from '@/contract/time'
import {
  listTimes,
  MAX_BACKUPS,
  SLOT_MINUTES,
  timeRequest,
  visitPath,
  type Appointment,
  type SlotDays
} from '@/contract/visits'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useAppointments } from '@/hooks/visits/useAgenda'
import { useTimeChoice } from '@/hooks/visits/useTimeChoice'
import { useRequestVisitMutation, useRescheduleVisitMutation } from '@/lib/api/visits'
import { replaceLink } from '@/lib/navigation'
import { dayAndTime } from '@/lib/visits/times'
import { travelWarning } from '@/lib/visits/wording'

import { ChosenTimes } from './ChosenTimes'
import { OwnVisitsOfDay } from './OwnVisitsOfDay'
import { PlaceLine } from './PlaceLine'
import type { SlotRemark } from './SlotButton'
import { SlotPicker } from './SlotPicker'

const noteOnly = timeRequest.pick({ note: true })

const whatStands = ({ status, start }: Appointment, autoConfirm: boolean): string =>
  status === 'pending'
    ? `You asked for ${dayAndTime(start)}. A new time replaces that request.`
    : `Your visit is confirmed for ${dayAndTime(start)}. ${
        autoConfirm ? 'A new time replaces it.' : 'It stands until a new time is confirmed.'
      }`

/** Asks for a visit, or for another time when the tenant already has one at this listing. */
export function RequestForm({ slots }: { slots: SlotDays }): ReactElement {
  const { property, days, autoConfirm } = slots
  const propertyId = property.id
  const [request] = useRequestVisitMutation()
  const [reschedule] = useRescheduleVisitMutation()
  const appointments = useAppointments()
  const elsewhere = appointments.filter((each) => each.propertyId !== propertyId)
  const here = appointments.filter((each) => each.propertyId === propertyId)
  const current = here.find(({ status }) => status === 'confirmed') ?? here[0]
  const warningFor = (start: string): string | undefined =>
    travelWarning({ ...property, propertyId, start }, elsewhere)

  const choice = useTimeChoice(days, current && dayOf(current.start))
  const [wantsBackup, setWantsBackup] = useState(false)
  const { times } = choice
  const isAddingBackup = wantsBackup && times.length > 0

  const form = useApiForm({
    schema: noteOnly,
    defaultValues: { note: '' },
    draftKey: `visit:${propertyId}`,
    async onSubmit({ note }) {
      const [slotStart = '', ...backups] = times
      const body = { slotStart, backups, note: note || undefined }
      const sent = current
        ? reschedule({ id: current.visitId, ...body })
        : request({ propertyId, ...body })
      replaceLink(visitPath((await sent.unwrap()).id))
    }
  })

  function pick(start: string): void {
    setWantsBackup(false)
    if (times.includes(start)) choice.setTimes(without(times, start))
    else choice.setTimes(isAddingBackup ? [...times, start] : [start, ...times.slice(1)])
  }

  function remarkOn(start: string): SlotRemark | undefined {
    const rank = times.indexOf(start)
    if (rank >= 0 && times.length > 1)
      return { text: rank ? 'Backup' : 'First choice', tone: 'info' }
    const own = appointments.find((each) => each.start === start)
    if (own) return { text: own.status === 'pending' ? 'Asked for' : 'Your visit', tone: 'accent' }
    return warningFor(start) ? { text: 'Tight to reach', tone: 'warning' } : undefined
  }

  const verb = autoConfirm ? 'Book' : 'Request'
  const mayAddBackup = !autoConfirm && times.length <= MAX_BACKUPS
  return (
    <Screen
      title={current ? 'Change time' : 'Schedule visit'}
      offlineReason="Reconnect to ask for a visit."
      footer={
        <>
          {choice.lost.length > 0 && !form.submitting && (
            <Callout tone="danger" message={`${listTimes(choice.lost)} is no longer free.`} />
          )}
          <ChosenTimes
            times={times}
            warningFor={warningFor}
            isAddingBackup={isAddingBackup}
            onToggleBackup={mayAddBackup ? () => setWantsBackup(!isAddingBackup) : undefined}
          />
          <Button
            needsNetwork
            label={times.length ? `${verb} ${current ? 'new time' : 'visit'}` : 'Pick a time'}
            disabled={!times.length}
            onPress={form.submit}
          />
        </>
      }>
      <PlaceLine property={property}>
        <Text variant="detail" numberOfLines={1}>
          {property.area ?? property.city} · {SLOT_MINUTES}-minute visit
        </Text>
        {autoConfirm && <Badge tone="success" icon="flash" label="Confirmed at once" />}
      </PlaceLine>
      {current && <Callout message={whatStands(current, autoConfirm)} />}
      <SlotPicker
        days={days}
        choice={choice}
        onPick={pick}
        remarkOn={remarkOn}
        ownStarts={appointments.map(({ start }) => start)}>
        <OwnVisitsOfDay visits={elsewhere.filter(({ start }) => dayOf(start) === choice.date)} />
      </SlotPicker>
      <FormText
        form={form}
        name="note"
        label="Note for the owner (optional)"
        placeholder="Who is coming, or what you want to see"
        multiline
        inputClassName="min-h-20"
      />
    </Screen>
  )
}
