import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { openLink } from '@/lib/navigation'

interface Props {
  label: string
  /** What a screen reader says after the label. */
  name: string
  link: string
}

/** For a row that takes more than one tap to deal with. */
export const OpenButton = ({ label, name, link }: Props): ReactElement => (
  <Button
    small
    variant="outline"
    label={label}
    spokenLabel={`${label}: ${name}`}
    onPress={() => openLink(link)}
  />
)
