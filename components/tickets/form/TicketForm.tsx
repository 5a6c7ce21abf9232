import type { ReactElement } from 'react'

import { FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Screen } from '@/components/common/Screen'
import { PropertyField } from '@/components/residents/PropertyField'
import { MAX_TITLE } from '@/contract/tickets/inputs'
import type { Site } from '@/contract/tickets/records'
import { useNewTicket } from '@/hooks/tickets/useNewTicket'
import { TEAM_ONLY } from '@/lib/tickets/readers'

import { FaultFields, OFFLINE_REASON, SubmitTicket, UrgencyField } from './FormParts'

/** A ticket that the owner or a manager logs. */
export function TicketForm({ title, sites }: { title: string; sites: Site[] }): ReactElement {
  const { form, photos, draftKeys, site, chooseSite, discard } = useNewTicket(sites, 'created')
  const only = sites.length === 1 ? site : undefined
  return (
    <Screen
      title={title}
      subtitle={only?.title}
      className="gap-5"
      offlineReason={OFFLINE_REASON}
      footer={<SubmitTicket form={form} label="Create ticket" />}>
      <RestoredDraft draftKeys={draftKeys} onDiscard={discard} />
      {!only && (
        <PropertyField
          properties={sites}
          value={site?.id ?? ''}
          onChange={chooseSite}
          error={form.formState.errors.propertyId?.message}
        />
      )}
      <FaultFields form={form} photos={photos} readers={TEAM_ONLY} />
      <FormText
        form={form}
        name="title"
        label="Title that residents see (optional)"
        placeholder="e.g. The lift is out of order"
        hint="Give a common-area fault a title, and residents can tap “Me too” instead of reporting it again."
        maxLength={MAX_TITLE}
      />
      <UrgencyField form={form} />
    </Screen>
  )
}
