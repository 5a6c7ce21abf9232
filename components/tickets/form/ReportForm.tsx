import uniqBy from 'lodash/uniqBy'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { BuildingBoard } from '@/components/building-notices/BuildingBoard'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { ChoiceChips } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { IconLine } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Revealed } from '@/components/common/Scroller'
import type { Site } from '@/contract/tickets/records'
import { useOnline } from '@/hooks/common/useOnline'
import { useCommonProblem } from '@/hooks/tickets/useCommonProblem'
import { useNewTicket } from '@/hooks/tickets/useNewTicket'
import { TENANTS_READERS } from '@/lib/tickets/readers'
import { soundsDangerous } from '@/lib/tickets/safetyAdvice'

import { EmergencyPanel } from '../emergency/EmergencyPanel'
import { EntryFields } from './EntryFields'
import { FaultFields, OFFLINE_REASON, SubmitTicket, UrgencyField } from './FormParts'
import { ProblemField } from './ProblemField'

const DangerHint = ({ onAgree }: { onAgree: () => void }): ReactElement => (
  <Callout tone="warning" message="This may be dangerous. An emergency is passed on at any hour.">
    <Button
      small
      variant="link"
      label="Make it an emergency"
      onPress={onAgree}
      className="-my-2 -ml-2 self-start"
    />
  </Callout>
)

/** A resident's report, which opens with the problem. */
export function ReportForm({ title, sites }: { title: string; sites: Site[] }): ReactElement {
  const { form, photos, draftKeys, site, chooseSite, discard } = useNewTicket(sites, 'sent')
  const [description, urgency] = useWatch({
    control: form.control,
    name: ['description', 'urgency']
  })
  const { problem, choose, forget } = useCommonProblem(form)
  const [tookHint, setTookHint] = useState(false)
  const online = useOnline()
  const only = sites.length === 1 ? site : undefined
  const isEmergency = urgency === 'emergency'

  function agreeToHint(): void {
    setTookHint(true)
    form.setValue('urgency', 'emergency')
  }

  // Until a home is chosen, someone to call beats no one.
  const contacts =
    site?.emergencyContacts ??
    uniqBy(
      sites.flatMap((each) => each.emergencyContacts),
      'phone'
    )
  // It stands beside whichever choice made this an emergency.
  const otherPlace = tookHint ? 'description' : 'urgency'
  const panelPlace = problem?.urgency === 'emergency' ? 'problem' : otherPlace
  const panelAt = (place: typeof panelPlace): ReactNode =>
    isEmergency &&
    place === panelPlace && (
      <Revealed key={problem?.label}>
        <EmergencyPanel description={description} contacts={contacts} />
      </Revealed>
    )

  return (
    <Screen
      title={title}
      subtitle={only?.title}
      className="gap-5"
      offlineReason={
        isEmergency ? 'This cannot be sent offline, so call. Your draft is kept.' : OFFLINE_REASON
      }
      footer={
        <>
          {isEmergency && online && (
            <IconLine icon="warning" tone="danger" text="This goes as an emergency" />
          )}
          <SubmitTicket form={form} label="Submit ticket" />
        </>
      }>
      <RestoredDraft
        draftKeys={draftKeys}
        onDiscard={() => {
          discard()
          forget()
        }}
      />
      <BuildingBoard brief homes={sites} />
      {!only && (
        <Field label="Where?" error={form.formState.errors.propertyId?.message}>
          <ChoiceChips
            label="Where?"
            options={sites.map(({ id, title: label }) => ({ value: id, label }))}
            value={site?.id}
            onChange={chooseSite}
          />
        </Field>
      )}
      <ProblemField problem={problem} choose={choose} />
      {panelAt('problem')}
      <FaultFields
        form={form}
        photos={photos}
        readers={TENANTS_READERS}
        underDescription={
          isEmergency
            ? panelAt('description')
            : soundsDangerous(description) && <DangerHint onAgree={agreeToHint} />
        }
      />
      <UrgencyField form={form} />
      {panelAt('urgency')}
      <EntryFields control={form.control} />
    </Screen>
  )
}
