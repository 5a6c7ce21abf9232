import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import type { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Chip, ChipRow } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { FormChips, FormText } from '@/components/common/FormFields'
import { DayField } from '@/components/common/PickerFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Screen } from '@/components/common/Screen'
import { PropertyField } from '@/components/residents/PropertyField'
import { CATEGORY_OPTIONS } from '@/components/tickets/looks'
import type { Buildings } from '@/components/tickets/WithBuildings'
import {
  newSchedule,
  scheduleLink,
  turnAfter,
  type Interval,
  type Schedule
} from '@/contract/schedules'
import { dayOf, formatDay } from '@/contract/time'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useNow } from '@/hooks/common/useNow'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useChangeScheduleMutation, useCreateScheduleMutation } from '@/lib/api/schedules'
import { USUAL_JOBS, type UsualJob } from '@/lib/schedules/usualJobs'

import { AssigneeField } from './AssigneeField'
import { IntervalField } from './IntervalField'

type Typed = z.input<typeof newSchedule>

const FIELD_NAMES = {
  title: 'the job',
  category: 'the category',
  firstDay: 'the next day',
  every: 'how often',
  assigneeId: 'who does it'
}

type Props = Buildings & { saved?: Schedule }

/** Plans work, or changes `saved`. */
export function ScheduleForm({ title, buildings, opensOn, saved }: Props): ReactElement {
  const [create] = useCreateScheduleMutation()
  const [change] = useChangeScheduleMutation()
  const { goBack, replaceLink } = useScreenLinks()
  const today = dayOf(useNow())
  const draftKey = `schedule:${saved?.id ?? `new:${opensOn?.id ?? ''}`}`

  const form = useApiForm<Typed>({
    schema: newSchedule,
    defaultValues: {
      propertyId: saved?.propertyId ?? opensOn?.id ?? '',
      title: saved?.title ?? '',
      category: saved?.category,
      firstDay: saved?.nextDay ?? '',
      every: saved?.every ?? null,
      assigneeId: saved?.assigneeId ?? null
    },
    editsRecord: !!saved,
    draftKey,
    async onSubmit(values, changes): Promise<void> {
      if (!saved) return replaceLink(scheduleLink((await create(values).unwrap()).id))
      await change({ id: saved.id, ...changes }).unwrap()
      goBack()
    }
  })
  const { errors, isSubmitted } = form.formState
  const typed = useWatch({ control: form.control }) as Typed & { every?: Interval | null }
  const { firstDay, every = null } = typed
  const setter =
    <Name extends keyof Typed>(name: Name) =>
    (value: Typed[Name]): void =>
      form.setValue(name, value as never, { shouldValidate: isSubmitted })

  function fillIn(job: UsualJob): void {
    setter('title')(job.title)
    setter('category')(job.category)
    setter('every')(job.every)
  }

  // A saved schedule goes on counting from its own first day until another is picked.
  const second = firstDay && firstDay !== saved?.nextDay && turnAfter({ firstDay, every }, firstDay)

  return (
    <Screen
      title={title}
      subtitle={saved?.propertyTitle ?? opensOn?.title}
      className="gap-5"
      offlineReason="Reconnect to save this. Your draft is kept."
      footer={
        <Button needsNetwork label={saved ? 'Save changes' : 'Plan it'} onPress={form.submit} />
      }>
      <RestoredDraft draftKeys={[draftKey]} names={saved && FIELD_NAMES} onDiscard={form.discard} />
      {!saved && (
        <Field label="The usual ones">
          <ChipRow role="radiogroup" label="The usual ones">
            {USUAL_JOBS.map((job) => (
              <Chip
                key={job.label}
                role="radio"
                label={job.label}
                selected={typed.title === job.title}
                onPress={() => fillIn(job)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <FormText form={form} name="title" label="The job" placeholder="e.g. Clear the gutters" />
      {!saved && !opensOn && (
        <PropertyField
          properties={buildings}
          value={typed.propertyId}
          onChange={setter('propertyId')}
          error={errors.propertyId?.message}
        />
      )}
      <DayField
        label={saved ? 'Next day' : 'First day'}
        hint={`A ticket opens on this day${second ? `, and the next on ${formatDay(second)}` : ''}.`}
        error={errors.firstDay?.message}
        min={today}
        value={firstDay || null}
        onChange={setter('firstDay')}
      />
      <IntervalField value={every} onChange={setter('every')} />
      <FormChips form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <AssigneeField
        category={typed.category}
        value={typed.assigneeId ?? null}
        onChange={setter('assigneeId')}
        error={errors.assigneeId?.message}
      />
    </Screen>
  )
}
