import type { ReactElement } from 'react'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { MAX_TITLE, ticketTitle } from '@/contract/tickets/inputs'
import type { TicketSummary } from '@/contract/tickets/records'
import { isReport } from '@/contract/tickets/rules'
import { ticketLink } from '@/contract/tickets/wording'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useEdits } from '@/hooks/tickets/useEdits'
import { useGroupTicketsMutation, useTicketSitesQuery } from '@/lib/api/tickets'
import { plural } from '@/utils/text'

import { OptionRows } from '../OptionRows'
import { RECONNECT, type Showing } from './types'

const NEW_GROUP = ''
const DRAFT = 'ticket-group'
const titled = z.object({ title: ticketTitle })
const untitled = z.object({ title: z.string() })

interface Props extends Showing {
  /** Tenants' reports, and perhaps the team's own ticket that they are to follow. */
  tickets: TicketSummary[]
  onDone?: () => void
}

function whyNotGroup(tickets: TicketSummary[]): string | undefined {
  if (new Set(tickets.map(({ propertyId }) => propertyId)).size > 1) {
    return 'These tickets are on different properties. Choose reports from one property.'
  }
  const own = tickets.filter((ticket) => !isReport(ticket)).length
  if (own === tickets.length) return 'Choose at least one ticket that a tenant reported.'
  return own > 1 ? 'Choose at most one ticket of your own for the reports to follow.' : undefined
}

export function GroupSheet({ tickets, onDone, ...sheet }: Props): ReactElement {
  const [group] = useGroupTicketsMutation()
  const sites = useTicketSitesQuery(undefined, { skip: !sheet.visible }).data?.items
  const { values, edit } = useEdits({ picked: NEW_GROUP }, sheet)
  const { openLink } = useScreenLinks()
  const reports = tickets.filter(isReport)
  const own = tickets.find((ticket) => !isReport(ticket))
  const faults = sites?.find(({ id }) => id === tickets[0]?.propertyId)?.commonFaults ?? []
  const parentId = (own ?? faults.find(({ id }) => id === values.picked))?.id
  const reason = whyNotGroup(tickets)

  const form = useApiForm({
    schema: parentId ? untitled : titled,
    defaultValues: { title: '' },
    draftKey: DRAFT,
    async onSubmit({ title }): Promise<void> {
      const ticketIds = reports.map(({ id }) => id)
      const parent = await group({ ticketIds, ...(parentId ? { parentId } : { title }) }).unwrap()
      sheet.onClose()
      form.discard()
      onDone?.()
      openLink(ticketLink(parent.id))
    }
  })

  if (reason) {
    return (
      <Sheet {...sheet} title="These cannot be grouped">
        <Callout tone="warning" message={reason} />
      </Sheet>
    )
  }
  return (
    <Sheet
      {...sheet}
      title={`Group ${plural(reports.length, 'report')}`}
      subtitle={tickets[0]?.propertyTitle}
      offlineReason={RECONNECT}
      footer={<Button needsNetwork label="Group and handle once" onPress={form.submit} />}>
      {!parentId && <RestoredDraft draftKeys={[DRAFT]} onDiscard={form.discard} />}
      <Text className="text-muted">
        You work on one ticket, and each resident’s own follows it. No one sees another’s name,
        words or photos.
      </Text>
      {own && (
        <Callout message={`They will follow #${own.number}: ${own.title ?? own.description}`} />
      )}
      {!own && faults.length > 0 && (
        <OptionRows
          label="Group them under"
          options={[
            ...faults.map(({ id, title }) => ({ value: id, label: title })),
            { value: NEW_GROUP, label: 'A new common-area ticket' }
          ]}
          value={parentId ?? NEW_GROUP}
          onChange={(picked) => edit({ picked })}
        />
      )}
      {!parentId && (
        <FormText
          form={form}
          name="title"
          label="Title that residents see"
          placeholder="e.g. The water pump has failed"
          maxLength={MAX_TITLE}
        />
      )}
    </Sheet>
  )
}
