import type { ReactElement } from 'react'
import { Controller, useWatch } from 'react-hook-form'

import { Button } from '@/components/common/Button'
import { FormChips, FormSwitch, FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Row } from '@/components/common/Row'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { SetAsideDraft } from '@/components/common/SetAsideDraft'
import { Stepper } from '@/components/common/Stepper'
import { Collisions, CollisionSheet } from '@/components/visits/Collisions'
import { HoursFields } from '@/components/visits/HoursFields'
import { VisitFunnel } from '@/components/visits/VisitFunnel'
import { MAX_VISITORS_PER_SLOT, visitSettingsChanges, type VisitSettings } from '@/contract/visits'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useParams } from '@/hooks/common/useParams'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useChangeVisitSettingsMutation, useVisitSettingsQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'
import { toast } from '@/lib/toast'
import { managerHosting } from '@/lib/visits/hosts'
import { firstName } from '@/lib/visits/wording'

const TITLE = 'Visit settings'

const FIELD_NAMES = {
  hostId: 'the host',
  hours: 'visiting hours',
  autoConfirm: 'automatic confirmation',
  visitorsPerSlot: 'visitors at a time',
  offersVideoCall: 'video calls',
  meetingInstructions: 'meeting instructions'
}

function Editor({ id, saved }: { id: string; saved: VisitSettings }): ReactElement {
  const { title, collisions, hostId, hosts, hours, autoConfirm, meetingInstructions } = saved
  const { visitorsPerSlot, offersVideoCall } = saved
  const [change, { data: answer }] = useChangeVisitSettingsMutation()
  const sheet = useDisclosure()
  const { goBack } = useScreenLinks()
  const draftKey = `visit-settings:${id}`
  const form = useApiForm({
    schema: visitSettingsChanges.required(),
    defaultValues: {
      hostId,
      hours,
      autoConfirm,
      meetingInstructions,
      visitorsPerSlot,
      offersVideoCall
    },
    editsRecord: true,
    draftKey,
    async onSubmit(_values, changes) {
      const now = await change({ id, ...changes }).unwrap()
      toast.success('Visit settings saved')
      if (now.collisions.length) sheet.open()
      else goBack()
    }
  })
  const manager = managerHosting({
    hosts,
    hostId: useWatch({ control: form.control, name: 'hostId' })
  })

  return (
    <Screen
      title={TITLE}
      subtitle={title}
      offlineReason="Reconnect to save this."
      footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
      <RestoredDraft draftKeys={[draftKey]} names={FIELD_NAMES} onDiscard={form.discard} />
      <SetAsideDraft form={form} draftKey={draftKey} names={FIELD_NAMES} />
      <Collisions collisions={collisions} />
      {hosts.length > 1 && (
        <FormChips
          form={form}
          name="hostId"
          label="Who shows this place"
          hint="Visitors see and call the host. Visits that are already confirmed keep theirs."
          options={hosts.map(({ id, name }, index) => ({ value: id, label: index ? name : 'Me' }))}
        />
      )}
      <Section title="Visiting hours">
        <Controller
          control={form.control}
          name="hours"
          render={({ field }) => <HoursFields value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Controller
        control={form.control}
        name="visitorsPerSlot"
        render={({ field }) => (
          <Stepper
            label="Visitors at a time"
            detail={
              field.value < visitorsPerSlot
                ? 'No confirmed visit is cancelled.'
                : 'Show several people round together.'
            }
            min={1}
            max={MAX_VISITORS_PER_SLOT}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormSwitch
        form={form}
        name="offersVideoCall"
        label="Offer a video call"
        detail="A first look with no travel. The host rings the tenant’s number."
      />
      <FormSwitch
        form={form}
        name="autoConfirm"
        label="Confirm automatically"
        detail="A request for a free time is confirmed at once, and you are told. Someone who has booked many visits still waits for you."
      />
      <FormText
        form={form}
        name="meetingInstructions"
        label="Meeting instructions"
        hint="Visitors see this once their visit is confirmed."
        placeholder="Which gate, where to park, whom to ask for"
        multiline
      />
      {manager ? (
        <Row
          icon="calendar-outline"
          title={`${firstName(manager.name)}’s availability`}
          detail="The weekly hours and blocked dates that they set in their own app apply here too."
        />
      ) : (
        <Row
          icon="calendar-outline"
          title="Your availability"
          detail="Weekly hours, blocked dates, notice and travel time apply here too."
          onPress={() => openLink('/availability')}
        />
      )}
      <Section ruled title="From request to booking">
        <VisitFunnel propertyId={id} />
      </Section>
      <CollisionSheet {...sheet} collisions={answer?.collisions ?? collisions} />
    </Screen>
  )
}

export default function VisitSettingsScreen(): ReactElement {
  const { id } = useParams()
  return (
    <QueryScreen title={TITLE} query={useVisitSettingsQuery({ id })} skeleton="rows">
      {(saved) => <Editor id={id} saved={saved} />}
    </QueryScreen>
  )
}
