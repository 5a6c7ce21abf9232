import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'

import { FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { IconLine } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { PropertyField } from '@/components/residents/PropertyField'
import type { Resident } from '@/contract/residents'
import { MAX_TITLE } from '@/contract/tickets/inputs'
import type { Site } from '@/contract/tickets/records'
import { useParams } from '@/hooks/common/useParams'
import { useCommonProblem } from '@/hooks/tickets/useCommonProblem'
import { useNewTicket } from '@/hooks/tickets/useNewTicket'
import { useReporter } from '@/hooks/tickets/useReporter'
import { loggedFor, TEAM_ONLY } from '@/lib/tickets/readers'

import { FaultFields, OFFLINE_REASON, SubmitTicket, UrgencyField } from './FormParts'
import { ProblemField } from './ProblemField'
import { ReporterField } from './ReporterField'

/** A ticket that the owner or a manager logs, for themselves or for a resident. */
export function TicketForm({ title, sites }: { title: string; sites: Site[] }): ReactElement {
  const linkedId = useParams<{ residentId?: string }>().residentId
  const linked = useReporter(linkedId)
  const { form, photos, draftKeys, site, chooseSite, discard } = useNewTicket(
    sites,
    'created',
    linkedId ? { id: linkedId, ...linked.resident } : undefined
  )
  const [residentId, urgency] = useWatch({ control: form.control, name: ['residentId', 'urgency'] })
  const { resident, remember } = useReporter(residentId)
  const { problem, choose, forget } = useCommonProblem(form)
  const { errors } = form.formState
  const only = sites.length === 1 ? site : undefined
  const knownFaults = site?.commonFaults.map((fault) => fault.title).join(' · ')

  function chooseReporter(next: Resident | null): void {
    form.setValue('residentId', next?.id ?? null, { shouldValidate: true })
    if (next) {
      remember(next)
      chooseSite(next.propertyId)
    }
    // A spot that was typed by hand, such as "Kitchen", stays.
    const room = form.getValues('room')
    if (!room || room === resident?.room) form.setValue('room', next?.room ?? '')
  }

  return (
    <Screen
      title={title}
      subtitle={only?.title}
      className="gap-5"
      offlineReason={OFFLINE_REASON}
      footer={
        <>
          {urgency === 'emergency' && (
            <IconLine icon="warning" tone="danger" text="This goes as an emergency" />
          )}
          <SubmitTicket form={form} label="Create ticket" />
        </>
      }>
      <RestoredDraft
        draftKeys={draftKeys}
        onDiscard={() => {
          discard()
          forget()
        }}
      />
      <ReporterField
        isChosen={!!residentId}
        resident={resident}
        onChange={chooseReporter}
        error={residentId ? (errors.residentId ?? errors.propertyId)?.message : undefined}
      />
      {residentId ? (
        <>
          {!!knownFaults && (
            <IconLine
              icon="construct-outline"
              tone="info"
              text={`Already open in this building: ${knownFaults}`}
              lines={3}
            />
          )}
          <ProblemField problem={problem} choose={choose} />
        </>
      ) : (
        !only && (
          <PropertyField
            properties={sites}
            value={site?.id ?? ''}
            onChange={chooseSite}
            error={errors.propertyId?.message}
          />
        )
      )}
      <FaultFields
        form={form}
        photos={photos}
        readers={residentId ? loggedFor(resident) : TEAM_ONLY}
      />
      {!residentId && (
        <FormText
          form={form}
          name="title"
          label="Title that residents see (optional)"
          placeholder="e.g. The lift is out of order"
          hint="Give a common-area fault a title, and residents can tap “Me too” instead of reporting it again."
          maxLength={MAX_TITLE}
        />
      )}
      <UrgencyField form={form} />
    </Screen>
  )
}
