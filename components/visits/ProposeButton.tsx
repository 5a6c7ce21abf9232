import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { VisitSummary } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'

import { ProposeSheet } from './ProposeSheet'

export function ProposeButton({ visit }: { visit: VisitSummary }): ReactElement {
  const sheet = useDisclosure()
  // Each opening is a new sheet, and the slots are not read before the first.
  const [openings, setOpenings] = useState(0)
  function open(): void {
    setOpenings(openings + 1)
    sheet.open()
  }
  return (
    <>
      <Button needsNetwork variant="outline" label="Propose a time" onPress={open} />
      {openings > 0 && <ProposeSheet key={openings} {...sheet} visit={visit} />}
    </>
  )
}
