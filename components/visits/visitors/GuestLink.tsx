import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { Text } from '@/components/common/Text'
import type { Visit } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import { useEndVisitLinkMutation, useMakeVisitLinkMutation } from '@/lib/api/visitors'
import { openWhatsApp } from '@/lib/device/otherApps'
import { shareText } from '@/lib/device/share'
import { toast } from '@/lib/toast'
import { visitMessage } from '@/lib/visits/visitors'
import { firstName } from '@/lib/visits/wording'

/** The server texts no unproven number, so news for a visitor with no account goes from this phone. */
export function SendGuestLink({ visit }: { visit: Visit }): ReactElement | null {
  const { id, isGuest, status, ending, came, slotStart, counterpart } = visit
  const [makeLink] = useMakeVisitLinkMutation()
  const isAhead = Date.parse(slotStart) > useNow()
  const isCalledOff = ending === 'owner_cancelled' || ending === 'withdrawn'
  if (!isGuest || came || !isAhead || !(status === 'confirmed' || isCalledOff)) return null

  const { phone } = counterpart
  const name = firstName(counterpart.name)
  const message = async (): Promise<string> =>
    visitMessage(visit, (await makeLink({ id }).unwrap()).url)
  return (
    <Card>
      <Text variant="strong">
        {isCalledOff ? `Tell ${name} that it is off` : `Send ${name} the visit link`}
      </Text>
      <Text variant="detail">
        {isCalledOff
          ? 'They have no account, so they hear only from you.'
          : 'It has directions and the calendar file, and lets them say they are late or cancel.'}
      </Text>
      <ButtonRow>
        {!!phone && (
          <Button
            small
            needsNetwork
            icon="logo-whatsapp"
            label="WhatsApp"
            spokenLabel="Send the link by WhatsApp"
            onPress={async () => openWhatsApp(phone, await message())}
          />
        )}
        <Button
          small
          needsNetwork
          variant="outline"
          icon="share-outline"
          label="Share link"
          onPress={async () => shareText(await message())}
        />
      </ButtonRow>
    </Card>
  )
}

export function EndGuestLink({ visit }: { visit: Visit }): ReactElement | null {
  const [end] = useEndVisitLinkMutation()
  const dialog = useDisclosure()
  if (!visit.isGuest || visit.ending === 'moved') return null
  return (
    <>
      <Button small needsNetwork variant="link" label="End the visit link" onPress={dialog.open} />
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="End the link?"
        message="Do this if it reached the wrong person. The visit stays, and sharing again makes a new link."
        confirmLabel="End link"
        onConfirm={async () => {
          await end({ id: visit.id }).unwrap()
          toast.success('The link has ended')
        }}
      />
    </>
  )
}
