import { useState, type ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { Callout, OfflineNote } from '@/components/common/Callout'
import { Row, Rows } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import type { Host, Visit } from '@/contract/visits'
import { useMe } from '@/hooks/common/useMe'
import { useOnline } from '@/hooks/common/useOnline'
import { useTurningAway, type TurningAway } from '@/hooks/visits/useTurningAway'
import { messageOf, statusOf } from '@/lib/api/errors'
import { useChangeVisitHostMutation } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { whoKnows } from '@/lib/visits/visitors'
import { firstName } from '@/lib/visits/wording'

import { TurnAwaySheet } from './TurnAwaySheet'

interface Props {
  visit: Visit
  visible: boolean
  onClose: () => void
}

function Hosts({ visit, onClose, attempt }: Props & Pick<TurningAway, 'attempt'>): ReactElement {
  const me = useMe()
  const online = useOnline()
  const [change, { isLoading }] = useChangeVisitHostMutation()
  const [whyNotFree, setWhyNotFree] = useState<string>()

  async function handTo({ id: hostId, name }: Host): Promise<void> {
    try {
      await attempt({
        slotStart: visit.slotStart,
        send: (terms) => change({ id: visit.id, hostId, ...terms }).unwrap(),
        onAsk: onClose
      })
    } catch (error) {
      if (statusOf(error) !== 409) throw error
      return setWhyNotFree(messageOf(error))
    }
    toast.success(hostId === me.id ? 'You show this visit now' : `Handed to ${name}`, {
      body: whoKnows(visit)
    })
    onClose()
  }

  return (
    <>
      <OfflineNote reason="Reconnect to change the host." />
      {!!whyNotFree && <Callout tone="danger" message={whyNotFree} />}
      <Rows>
        {visit.otherHosts.map((host) => (
          <Row
            key={host.id}
            leading={<Avatar name={host.name} size={44} />}
            title={host.id === me.id ? 'Show it myself' : host.name}
            detail={host.id === visit.ownerId ? 'Owner' : 'Manager'}
            disabled={!online || isLoading}
            onPress={() => handTo(host)}
          />
        ))}
      </Rows>
    </>
  )
}

/** Picking a name hands the visit over at once, unless that turns away the new host's requests. */
export function HostSheet(props: Props): ReactElement {
  const { attempt, question } = useTurningAway()
  return (
    <>
      <Sheet
        visible={props.visible}
        onClose={props.onClose}
        title="Who shows this visit?"
        subtitle={`${firstName(props.visit.counterpart.name)} is told, and calls the new host.`}>
        <Hosts {...props} attempt={attempt} />
      </Sheet>
      {question && <TurnAwaySheet {...question} />}
    </>
  )
}
