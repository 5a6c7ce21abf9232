import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Row } from '@/components/common/Row'
import { can, type Visit } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'

import { HostSheet } from './HostSheet'

/** Who shows a visit, for the team. An owner who works alone sees nothing of it. */
export function HostRow({ visit }: { visit: Visit }): ReactElement | null {
  const { isHost, hostName, otherHosts, side } = visit
  const sheet = useDisclosure()
  const canChange = can('changeHost', side, visit, useNow()) && otherHosts.length > 0
  if (isHost && !canChange) return null

  return (
    <>
      <Row
        icon="key-outline"
        title={isHost ? 'You' : hostName}
        detail="Host"
        trailing={
          canChange && (
            <Button
              small
              needsNetwork
              variant="soft"
              label="Change"
              spokenLabel="Change host"
              onPress={sheet.open}
            />
          )
        }
      />
      <HostSheet {...sheet} visit={visit} />
    </>
  )
}
