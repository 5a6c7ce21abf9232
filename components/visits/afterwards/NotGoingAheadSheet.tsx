import type { ReactElement } from 'react'

import { ReasonSheet } from '@/components/common/ReasonSheet'
import { MAX_VISIT_TEXT } from '@/contract/visits'
import { useAction } from '@/hooks/common/useAction'
import { useCloseFollowUpMutation, useReopenFollowUpMutation } from '@/lib/api/afterVisits'
import { toast } from '@/lib/toast'
import { firstName } from '@/lib/visits/wording'

import { REASONS_AGAINST } from '../VisitFeedback'
import type { Visitor } from './FollowUpButtons'

// The visitor's own choices, so that the listing's figures add the two together.
const REASONS = [...REASONS_AGAINST, 'No reply']

interface Props {
  visitor: Visitor
  visible: boolean
  onClose: () => void
}

export function NotGoingAheadSheet({ visitor, ...sheet }: Props): ReactElement {
  const { id, name, feedback } = visitor
  const [close] = useCloseFollowUpMutation()
  const [reopen] = useReopenFollowUpMutation()
  const undo = useAction(() => reopen({ id }))

  async function confirm(reason: string): Promise<void> {
    await close({ id, reason }).unwrap()
    toast.info(`${firstName(name)} is off your follow-up list`, {
      action: { label: 'Undo', onPress: undo.run }
    })
  }

  return (
    <ReasonSheet
      {...sheet}
      optional
      title="Not going ahead"
      subtitle={`${firstName(name)} is not told. The reason counts in the listing’s figures.`}
      draftKey={`visit-not-going-ahead:${id}`}
      initialReason={feedback?.interested ? null : feedback?.reason}
      presets={REASONS}
      maxLength={MAX_VISIT_TEXT}
      confirmLabel="Take off the list"
      onConfirm={confirm}
    />
  )
}
