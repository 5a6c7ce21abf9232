import type { ReactElement } from 'react'

import { Row } from '@/components/common/Row'
import type { Visit } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useLink } from '@/hooks/common/useLink'

import { NOTE_READERS, PrivateNoteSheet } from './PrivateNoteSheet'

export function PrivateNote({ visit }: { visit: Visit }): ReactElement | null {
  const sheet = useDisclosure()
  if (useLink()) return null
  return (
    <>
      <Row
        icon="lock-closed-outline"
        title={visit.privateNote ? 'Private note' : 'Add a private note'}
        detail={visit.privateNote ?? NOTE_READERS[visit.side]}
        onPress={sheet.open}
      />
      <PrivateNoteSheet visit={visit} {...sheet} />
    </>
  )
}
