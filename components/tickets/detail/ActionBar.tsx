import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { useCan } from '@/hooks/tickets/useCan'
import { useHasUnsentNote } from '@/hooks/tickets/useNoteDraft'
import { useUngroupTicketMutation } from '@/lib/api/tickets'

import { NextStepButton, openCompletion } from '../NextStepButton'
import { MenuSheet, type MenuItem } from '../sheets/MenuSheet'
import type { TicketPartProps } from '../sheets/TicketSheets'

const SIDE_BUTTON = 'h-14 w-14 rounded-2xl'

function TeamMenu({ ticket, show }: TicketPartProps): ReactElement {
  const can = useCan(ticket)
  const isMine = useMe().id === ticket.assigneeId
  const menu = useDisclosure()
  const [ungroup] = useUngroupTicketMutation()
  const items: (MenuItem | false)[] = [
    can('fixMyself') && {
      icon: 'hammer-outline',
      title: 'I fixed it myself',
      detail: 'Complete it in one step',
      onPress: () => openCompletion(ticket.id, { myself: true })
    },
    can('assign') &&
      !!ticket.assigneeId && {
        icon: 'swap-horizontal',
        title: 'Reassign',
        onPress: () => show('assign')
      },
    can('plan') && {
      icon: 'calendar-outline',
      title: 'Set the repair time',
      onPress: () => show('repairTime')
    },
    can('plan') && {
      icon: 'pause-circle-outline',
      title: 'Say what it is waiting for',
      onPress: () => show('waiting')
    },
    can('quote') &&
      (isMine || !!ticket.jobState) && {
        icon: 'pricetag-outline',
        title: isMine ? 'Send a quote' : 'Record their quote',
        onPress: () => show('quote')
      },
    can('triage') && {
      icon: 'alarm-outline',
      title: 'Change urgency or due time',
      onPress: () => show('urgency')
    },
    can('group') && {
      icon: 'git-merge',
      title: 'Group under a common-area fault',
      onPress: () => show('group')
    },
    can('ungroup') && {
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
      <MenuSheet {...menu} title={`Ticket #${ticket.number}`} items={items} />
    </>
  )
}

/** Everything that moves a ticket on, within reach of a thumb. */
export function ActionBar({ ticket, show }: TicketPartProps): ReactElement {
  const isTenant = ticket.side === 'tenant'
  const can = useCan(ticket)
  const hasUnsent = useHasUnsentNote(ticket.id)
  const writing = {
    label: `${hasUnsent ? 'Finish your' : 'Add a'} ${isTenant ? 'comment' : 'note'}`,
    onPress: () => show('note')
  }
  const writingIcon = hasUnsent ? 'chatbubble-ellipses' : 'chatbubble-outline'

  if (isTenant) {
    return (
      <ButtonRow>
        {can('cancel') && (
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

  const needsSomeone = can('assign') && (!ticket.assigneeId || ticket.jobState === 'turned_down')
  const nextStep = needsSomeone ? (
    <Button
      needsNetwork
      icon="person-add"
      label={ticket.assigneeId ? 'Reassign' : 'Assign'}
      onPress={() => show('assign')}
    />
  ) : (
    (can('start') || can('complete')) && <NextStepButton ticket={ticket} />
  )
  return (
    <View className="flex-row gap-2">
      {nextStep && (
        <IconButton variant="soft" icon={writingIcon} {...writing} className={SIDE_BUTTON} />
      )}
      <View className="flex-1">
        {nextStep || <Button variant="outline" icon={writingIcon} {...writing} />}
      </View>
      {can('cancel') && <TeamMenu ticket={ticket} show={show} />}
    </View>
  )
}
