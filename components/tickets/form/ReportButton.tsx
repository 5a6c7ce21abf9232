import type { ReactElement } from 'react'

import { Button, type ButtonProps } from '@/components/common/Button'
import { openLink } from '@/lib/navigation'

type Props = Pick<ButtonProps, 'small' | 'variant'> & { propertyId?: string }

export const ReportButton = ({ propertyId, ...look }: Props): ReactElement => (
  <Button
    icon="construct-outline"
    label="Report a problem"
    onPress={() => openLink(`/tickets/new${propertyId ? `?propertyId=${propertyId}` : ''}`)}
    {...look}
  />
)
