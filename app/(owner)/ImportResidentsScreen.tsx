import { NavigationContext } from '@react-navigation/native'
import { useContext, type ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { ChooseSheet, IMPORT_TITLE, PASTED_DRAFT } from '@/components/imports/ChooseSheet'
import { SheetPreview } from '@/components/imports/SheetPreview'
import { useParams } from '@/hooks/common/useParams'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useSheetImport } from '@/hooks/imports/useSheetImport'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { countOutcome } from '@/lib/imports/wording'
import { discardDraft, readDraft } from '@/lib/offline/drafts'
import { residentsLink } from '@/lib/residents/links'
import { toast } from '@/lib/toast'
import { plural } from '@/utils/text'

export default function ImportResidentsScreen(): ReactElement {
  const { propertyId } = useParams<{ propertyId?: string }>()
  const query = useTicketSitesQuery()
  const sheet = useSheetImport()
  const { goBack, replaceLink } = useScreenLinks()
  const navigation = useContext(NavigationContext)
  const { preview } = sheet

  function seeResidents(): void {
    if (preview?.source.identity === readDraft(PASTED_DRAFT)) discardDraft(PASTED_DRAFT)
    const [only, another] = new Set(preview?.report.rows.flatMap((row) => row.propertyId ?? []))
    const isOverList = navigation?.getState().routes.at(-2)?.name === residentsLink()
    const showsThem = !propertyId || (only === propertyId && !another)
    if (isOverList && showsThem) goBack()
    else replaceLink(residentsLink(another ? undefined : only))
  }

  async function add(): Promise<void> {
    const report = await sheet.add()
    // Rows to fix, and other tabs, keep the preview open.
    if (countOutcome(report, 'problem') || report.tabs.length > 1) return
    toast.success(`${plural(countOutcome(report, 'added'), 'resident')} added`)
    seeResidents()
  }

  return (
    <QueryScreen title={IMPORT_TITLE} query={query} skeleton="rows">
      {({ items: properties }) => {
        const shared = { sheet, properties }
        if (preview) {
          return (
            <SheetPreview {...shared} preview={preview} onAdd={add} onSeeResidents={seeResidents} />
          )
        }
        if (properties.length) return <ChooseSheet {...shared} propertyId={propertyId} />
        return (
          <Screen title={IMPORT_TITLE}>
            <EmptyState
              icon="business-outline"
              title="Add the property first"
              message="Residents are imported into a listing that is not a draft."
            />
          </Screen>
        )
      }}
    </QueryScreen>
  )
}
