import isEmpty from 'lodash/isEmpty'
import { useState, type ReactElement } from 'react'
import { shallowEqual } from 'react-redux'

import { useAppSelector } from '@/hooks/common/useAppSelector'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { listFields } from '@/lib/forms/edits'

import { Button } from './Button'
import { Callout } from './Callout'
import { ConfirmDialog } from './ConfirmDialog'

interface Props {
  /** The form's `draftKey`, and the `photoDraftKey` of each of its photo pickers. */
  draftKeys: string[]
  /** For an edit: what to call each field, or each whole draft, that may have been changed. */
  names?: Record<string, string>
  onDiscard: () => void
}

/** Says that a form has opened on unsaved work. It takes no room otherwise. */
export function RestoredDraft({ draftKeys, names = {}, onDiscard }: Props): ReactElement | null {
  const unsaved = useAppSelector(
    ({ drafts }) =>
      draftKeys.flatMap((key) => {
        const draft = drafts[key]
        if (isEmpty(draft)) return []
        return typeof draft === 'string' ? [key] : [key, ...Object.keys(draft as object)]
      }),
    shallowEqual
  )
  const [isRestored, setRestored] = useState(unsaved.length > 0)
  const question = useDisclosure()
  if (isRestored && unsaved.length === 0 && !question.visible) setRestored(false)
  if (!isRestored) return null

  const changed = listFields(unsaved, names)
  return (
    <Callout
      icon="time"
      title="Picked up where you left off"
      message={changed ? `Not saved yet: ${changed}.` : 'This is not saved yet.'}>
      <Button
        small
        variant="link"
        label="Discard"
        onPress={question.open}
        className="-my-2 -ml-2 self-start"
      />
      <ConfirmDialog
        {...question}
        danger
        title="Discard your unsaved work?"
        confirmLabel="Yes, discard"
        cancelLabel="Keep it"
        onConfirm={onDiscard}
      />
    </Callout>
  )
}
