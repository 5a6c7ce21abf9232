import without from 'lodash/without'
import { useState, type ReactElement } from 'react'
import { Controller, useWatch } from 'react-hook-form'

import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { dayOf } from '@/contract/time'
import { MAX_BACKUPS, SLOT_MINUTES, type Appointment, type SlotDays } from '@/contract/visits'
import { useAppointments } from '@/hooks/visits/useAgenda'
import { useTimeChoice } from '@/hooks/visits/useTimeChoice'
import { useVisitKind } from '@/hooks/visits/useVisitKind'
import { noteDraftKey, useVisitRequest, visitToMove } from '@/hooks/visits/useVisitRequest'
import { dayAndTime } from '@/lib/visits/times'
import { travelWarning } from '@/lib/visits/wording'

import { ChosenTimes } from './ChosenTimes'
import { LostTimes } from './LostTimes'
import { OwnVisitsOfDay } from './OwnVisitsOfDay'
import { PlaceLine } from './PlaceLine'
import { PlansField } from './PlansField'
import type { SlotRemark } from './SlotButton'
import { SlotPicker } from './SlotPicker'
import { VisitKindChips } from './VisitKindChips'

const describeCurrent = (
  { status, start }: Appointment,
  here: Appointment[],
  autoConfirm: boolean
): string =>
  status === 'pending'
    ? `You asked for ${here.map((each) => dayAndTime(each.start)).join(' or ')}. A new time replaces that request.`
    : `Your visit is confirmed for ${dayAndTime(start)}. ${
        autoConfirm ? 'A new time replaces it.' : 'You keep it until a new time is confirmed.'
      }`

interface Props {
  slots: SlotDays
  /** A time that was picked before the form opened. */
  firstChoice?: string
  startsAsVideo?: boolean
}

/** Asks for a visit, or for another time when the tenant already has one at this listing. */
export function RequestForm({ slots, firstChoice, startsAsVideo }: Props): ReactElement {
  const { property, autoConfirm } = slots
  const propertyId = property.id
  const appointments = useAppointments()
  const elsewhere = appointments.filter((each) => each.propertyId !== propertyId)
  const preferred = visitToMove(appointments.filter((each) => each.propertyId === propertyId))
  const kind = useVisitKind(slots, startsAsVideo ?? preferred?.isVideo)
  const { days, isVideo } = kind
  const warningFor = (start: string): string | undefined =>
    travelWarning({ ...property, propertyId, start, isVideo }, elsewhere)

  const choice = useTimeChoice(days, preferred && dayOf(preferred.start), firstChoice)
  const [wantsBackup, setWantsBackup] = useState(false)
  const { times } = choice
  const isAddingBackup = wantsBackup && times.length > 0
  const { form, here, isSending } = useVisitRequest(propertyId, times, isVideo)
  const current = visitToMove(here)
  const note = useWatch({ control: form.control, name: 'note' })

  function pick(start: string): void {
    setWantsBackup(false)
    if (times.includes(start)) choice.setTimes(without(times, start))
    else choice.setTimes(isAddingBackup ? [...times, start] : [start, ...times.slice(1)])
  }

  function pickInstead(start: string): void {
    choice.showDay(dayOf(start))
    pick(start)
  }

  function remarkOn(start: string): SlotRemark | undefined {
    const rank = times.indexOf(start)
    if (rank >= 0 && times.length > 1)
      return { text: rank ? 'Backup' : 'First choice', tone: 'info' }
    const own = appointments.find((each) => each.start === start)
    if (own) return { text: own.status === 'pending' ? 'Asked for' : 'Your visit', tone: 'accent' }
    return warningFor(start) ? { text: 'Hard to reach', tone: 'warning' } : undefined
  }

  const verb = autoConfirm ? 'Book' : 'Request'
  const what = isVideo ? 'video call' : 'visit'
  const canAddBackup = !autoConfirm && times.length <= MAX_BACKUPS
  return (
    <Screen
      title={current ? 'Change time' : 'Schedule visit'}
      offlineReason="Reconnect to ask for a visit."
      footer={
        <>
          {!isSending && (
            <LostTimes
              lost={choice.lost}
              days={days}
              onPick={times.length ? undefined : pickInstead}
            />
          )}
          <ChosenTimes
            times={times}
            warningFor={warningFor}
            isAddingBackup={isAddingBackup}
            onToggleBackup={canAddBackup ? () => setWantsBackup(!isAddingBackup) : undefined}
          />
          <Button
            needsNetwork
            label={times.length ? `${verb} ${current ? 'new time' : what}` : 'Pick a time'}
            disabled={!times.length}
            onPress={form.submit}
          />
        </>
      }>
      <RestoredDraft
        draftKeys={[noteDraftKey(propertyId)]}
        names={{ note: 'your note', plans: 'about you' }}
        onDiscard={form.discard}
      />
      <PlaceLine property={property}>
        <Text variant="detail" numberOfLines={1}>
          {property.area ?? property.city} · {SLOT_MINUTES}-minute visit
        </Text>
        {autoConfirm && <Badge tone="success" icon="flash" label="Confirmed at once" />}
      </PlaceLine>
      {current && (
        <Callout message={describeCurrent(current, here, autoConfirm)}>
          {!!note?.trim() && (
            <Text numberOfLines={3} className="text-sm">
              Your note goes with it, unless you change it below: “{note}”
            </Text>
          )}
        </Callout>
      )}
      <VisitKindChips {...kind} />
      <SlotPicker
        days={days}
        choice={choice}
        onPick={pick}
        remarkOn={remarkOn}
        ownStarts={appointments.map(({ start }) => start)}>
        <OwnVisitsOfDay visits={elsewhere.filter(({ start }) => dayOf(start) === choice.date)} />
      </SlotPicker>
      <Controller
        control={form.control}
        name="plans"
        render={({ field, fieldState }) => (
          <PlansField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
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
