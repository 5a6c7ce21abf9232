import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { useAllowed } from '@/hooks/tickets/useAllowed'
import { useHasUnsentNote } from '@/hooks/tickets/useNoteDraft'
import { useUngroupTicketMutation } from '@/lib/api/tickets'
import { shareText } from '@/lib/device/share'
import { jobCardOf } from '@/lib/tickets/jobCard'

import { NextStepButton, openCompletion } from '../NextStepButton'
import { MenuSheet, type MenuItem } from '../sheets/MenuSheet'
import type { TicketPartProps } from '../sheets/TicketSheets'

const SIDE_BUTTON = 'h-14 w-14 rounded-2xl'

function OwnersMenu({ ticket, show }: TicketPartProps): ReactElement {
  const may = useAllowed(ticket)
  const menu = useDisclosure()
  const [ungroup] = useUngroupTicketMutation()
  const items: (MenuItem | false)[] = [
    may('fixMyself') && {
      icon: 'hammer-outline',
      title: 'I fixed it myself',
      detail: 'Complete it in one step',
      onPress: () => openCompletion(ticket.id, { myself: true })
    },
    may('assign') &&
      !!ticket.assigneeId && {
        icon: 'swap-horizontal',
        title: 'Reassign',
        onPress: () => show('assign')
      },
    may('plan') && {
      icon: 'calendar-outline',
      title: 'Set the repair time',
      onPress: () => show('repairTime')
    },
    may('plan') && {
      icon: 'pause-circle-outline',
      title: 'Note a hold-up',
      onPress: () => show('holdUp')
    },
    may('triage') && {
      icon: 'alarm-outline',
      title: 'Change urgency or due time',
      onPress: () => show('urgency')
    },
    {
      icon: 'share-outline',
      title: 'Share a job card',
      detail: 'For a tradesperson without the app',
      onPress: () => shareText(jobCardOf(ticket))
    },
    may('group') && {
      icon: 'git-merge',
      title: 'Group under a common-area fault',
      onPress: () => show('group')
    },
    may('ungroup') && {
      icon: 'git-branch',
      title: 'Take it out of the group',
      onPress: () => ungroup({ id: ticket.id })
    },
    { icon: 'close', tone: 'danger', title: 'Cancel ticket', onPress: () => show('cancel') }
  ]
  return (
    <>
      <IconButton
        variant="soft"
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={menu.open}
        className={SIDE_BUTTON}
      />
      <MenuSheet
        {...menu}
        title={`Ticket #${ticket.number}`}
        items={items.filter((item) => !!item)}
      />
    </>
  )
}

/** Everything that moves a ticket on, within reach of a thumb. */
export function ActionBar({ ticket, show }: TicketPartProps): ReactElement {
  const { role } = useMe()
  const may = useAllowed(ticket)
  const hasUnsent = useHasUnsentNote(ticket.id)
  const writing = {
    label: `${hasUnsent ? 'Finish your' : 'Add a'} ${role === 'tenant' ? 'comment' : 'note'}`,
    onPress: () => show('note')
  }
  const writingIcon = hasUnsent ? 'chatbubble-ellipses' : 'chatbubble-outline'

  if (role === 'tenant') {
    return (
      <ButtonRow>
        {may('cancel') && (
          <Button
            needsNetwork
            variant="outline"
            label="Cancel ticket"
            onPress={() => show('cancel')}
          />
        )}
        <Button {...writing} />
      </ButtonRow>
    )
  }

  const nextStep =
    may('start') || may('complete') ? (
      <NextStepButton ticket={ticket} />
    ) : (
      may('assign') && (
        <Button needsNetwork icon="person-add" label="Assign" onPress={() => show('assign')} />
      )
    )
  return (
    <View className="flex-row gap-2">
      {nextStep && (
        <IconButton variant="soft" icon={writingIcon} {...writing} className={SIDE_BUTTON} />
      )}
      <View className="flex-1">
        {nextStep || <Button variant="outline" icon={writingIcon} {...writing} />}
      </View>
      {may('cancel') && <OwnersMenu ticket={ticket} show={show} />}
    </View>
  )
}
