import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { Text } from '@/components/common/Text'
import type { VisitSummary } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import { useAnswerStillComingMutation } from '@/lib/api/visitors'
import { isAskedIfComing } from '@/lib/visits/stillComing'
import { firstName } from '@/lib/visits/wording'

export function StillComing({ visit }: { visit: VisitSummary }): ReactElement {
  const [answer] = useAnswerStillComingMutation()
  const dialog = useDisclosure()
  const { id, counterpart, related, otherTimes } = visit
  const consequences = [
    `${firstName(counterpart.name)} is told, and someone else can take the time.`,
    related ? 'Your request for another time still stands.' : 'The visit is cancelled.',
    otherTimes.length > 0 && 'To come at a time that was proposed, take that time instead.'
  ]
  return (
    <>
      {isAskedIfComing(visit, useNow()) && (
        <Card className="gap-3">
          <Text variant="heading" role="heading" aria-level={2}>
            Still coming?
          </Text>
          <ButtonRow>
            <Button
              small
              needsNetwork
              label="Yes"
              spokenLabel="Yes, I am coming"
              onPress={() => answer({ id, coming: true })}
            />
            <Button
              small
              needsNetwork
              variant="soft"
              label="No"
              spokenLabel="No, I am not coming"
              onPress={dialog.open}
            />
          </ButtonRow>
        </Card>
      )}
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="Give up this time?"
        message={consequences.filter(Boolean).join(' ')}
        confirmLabel="Give it up"
        cancelLabel="Keep it"
        onConfirm={() => answer({ id, coming: false })}
      />
    </>
  )
}
