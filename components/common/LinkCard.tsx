import type { ReactElement, ReactNode } from 'react'

import { useDisclosure } from '@/hooks/common/useDisclosure'

import { Button } from './Button'
import { Card } from './Card'
import { ConfirmDialog } from './ConfirmDialog'
import { QrCode } from './QrCode'
import { Text } from './Text'

interface Props {
  url: string
  /** The QR code, for a screen reader. */
  label: string
  /** What ending it does. */
  endMessage: string
  onEnd: () => unknown
  /** What the link does. */
  children: ReactNode
}

/** A link with its QR code, and the way to end it. */
export function LinkCard({ url, label, endMessage, onEnd, children }: Props): ReactElement {
  const ending = useDisclosure()
  return (
    <>
      <Card className="items-center gap-0 pt-1">
        <QrCode text={url} label={label} />
        <Text selectable variant="detail" className="max-w-full text-center">
          {url}
        </Text>
      </Card>
      {children}
      <Button small needsNetwork variant="dangerLink" label="End this link" onPress={ending.open} />
      <ConfirmDialog
        {...ending}
        danger
        needsNetwork
        title="End this link?"
        message={endMessage}
        confirmLabel="End link"
        onConfirm={onEnd}
      />
    </>
  )
}
