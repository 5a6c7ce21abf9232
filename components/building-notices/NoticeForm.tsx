import type { ReactElement } from 'react'
import { Controller, useWatch } from 'react-hook-form'

import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { DayField } from '@/components/common/PickerFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Screen } from '@/components/common/Screen'
import type { Buildings } from '@/components/tickets/WithBuildings'
import {
  latestLastDay,
  MAX_NOTICE_LENGTH,
  newBuildingNotice,
  type BuildingNotice,
  type TypedBuildingNotice
} from '@/contract/building-notices'
import { dayOf } from '@/contract/time'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useNow } from '@/hooks/common/useNow'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import {
  useEditBuildingNoticeMutation,
  usePostBuildingNoticeMutation
} from '@/lib/api/buildingNotices'
import { shareText } from '@/lib/device/share'
import { announceFailure } from '@/lib/failures'
import { toast } from '@/lib/toast'
import { plural } from '@/utils/text'

import { BuildingsField } from './BuildingsField'

const FIELD_NAMES = { text: 'the text', propertyIds: 'the buildings', until: 'the last day' }

const share = (text: string): void =>
  void shareText(text).catch((error: unknown) => announceFailure(error, () => share(text)))

function announceSaved(
  title: string,
  { text, notified }: { text: string; notified: number }
): void {
  toast.info(title, {
    body: notified ? `${plural(notified, 'resident')} notified in the app.` : undefined,
    action: { label: 'Share', onPress: () => share(text) }
  })
}

/** Posts a notice, or edits `saved`. */
export function NoticeForm({
  title,
  buildings,
  opensOn,
  saved
}: Buildings & { saved?: BuildingNotice }): ReactElement {
  const [post] = usePostBuildingNoticeMutation()
  const [edit] = useEditBuildingNoticeMutation()
  const { goBack } = useScreenLinks()
  const today = dayOf(useNow())
  // What was written for one building must not come back under another.
  const draftKey = `notice:${saved?.id ?? `new:${opensOn?.id ?? ''}`}`

  const form = useApiForm<TypedBuildingNotice>({
    schema: newBuildingNotice,
    defaultValues: {
      text: saved?.text ?? '',
      propertyIds: saved?.propertyIds ?? (opensOn ? [opensOn.id] : []),
      until: saved?.until ?? ''
    },
    editsRecord: !!saved,
    draftKey,
    async onSubmit(values, changes): Promise<void> {
      if (saved) announceSaved('Notice saved', await edit({ id: saved.id, ...changes }).unwrap())
      else announceSaved('Notice posted', await post(values).unwrap())
      goBack()
    }
  })
  const [text, propertyIds] = useWatch({ control: form.control, name: ['text', 'propertyIds'] })
  const chosen = buildings.filter(({ id }) => propertyIds.includes(id))
  const left = MAX_NOTICE_LENGTH - text.trim().length
  const readers = saved
    ? 'If you change the text, residents are notified again.'
    : 'Residents who have joined are notified. You can share it with the rest afterwards.'

  return (
    <Screen
      title={title}
      subtitle={chosen.length > 1 ? `${chosen.length} buildings` : chosen[0]?.title}
      className="gap-5"
      offlineReason="Reconnect to send this. Your draft is kept."
      footer={
        <Button needsNetwork label={saved ? 'Save changes' : 'Post notice'} onPress={form.submit} />
      }>
      <RestoredDraft draftKeys={[draftKey]} names={saved && FIELD_NAMES} onDiscard={form.discard} />
      <FormText
        multiline
        form={form}
        name="text"
        label="What should residents know?"
        placeholder="e.g. No water on Tuesday, 10 to 2"
        hint={left < 0 ? `${plural(-left, 'character')} too long` : readers}
      />
      <Controller
        control={form.control}
        name="until"
        render={({ field, fieldState }) => (
          <DayField
            label="Last day"
            hint="It shows until the end of this day."
            error={fieldState.error?.message}
            min={today}
            max={latestLastDay(today)}
            value={field.value || null}
            onChange={field.onChange}
          />
        )}
      />
      <BuildingsField control={form.control} buildings={buildings} />
    </Screen>
  )
}
