import type { ReactElement } from 'react'
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form'
import { View } from 'react-native'

import { useDraft } from '@/hooks/common/useDraft'
import { changedFields, listFields, setAsideKey } from '@/lib/forms/edits'

import { Button } from './Button'
import { Callout } from './Callout'

interface Props<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setValue'>
  draftKey: string
  names: Record<string, string>
}

/** Offers a draft that holds the whole form, and so cannot say which fields were changed. */
export function SetAsideDraft<Values extends FieldValues>({
  form,
  draftKey,
  names
}: Props<Values>): ReactElement | null {
  const [draft, , discard] = useDraft<Partial<Values>>(setAsideKey(draftKey), {})
  const differing = changedFields(draft, form.getValues())
  const listed = listFields(Object.keys(differing), names)
  if (!listed) return null

  function bringBack(): void {
    for (const [name, value] of Object.entries(differing)) {
      form.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>)
    }
    discard()
  }

  return (
    <Callout
      icon="time"
      title="You left an edit unsaved"
      message={`It differs in: ${listed}. Some of it may be out of date.`}>
      <View className="-my-2 -ml-2 flex-row">
        <Button small variant="link" label="Bring it back" onPress={bringBack} />
        <Button small variant="link" label="Discard it" onPress={discard} />
      </View>
    </Callout>
  )
}
