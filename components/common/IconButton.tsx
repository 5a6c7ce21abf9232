import type { ReactElement } from 'react'

import type { ColorName } from '@/constants/theme'
import { useAction } from '@/hooks/common/useAction'
import { cn } from '@/utils/classes'

import { CountBadge, labelWithCount } from './CountBadge'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

const variants = {
  plain: { box: '', color: 'ink' },
  soft: { box: 'bg-surface', color: 'ink' },
  primary: { box: 'bg-ink', color: 'white' },
  onPhoto: { box: 'bg-night/60', color: 'white' }
} satisfies Record<string, { box: string; color: ColorName }>

interface Props {
  icon: IconName
  label: string
  onPress: () => unknown
  variant?: keyof typeof variants
  count?: number
  disabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  count = 0,
  disabled,
  className
}: Props): ReactElement {
  const { run } = useAction(onPress)
  const { box, color } = variants[variant]
  return (
    <Touchable
      aria-label={labelWithCount(label, count)}
      disabled={disabled}
      onPress={run}
      className={cn('h-11 w-11 items-center justify-center rounded-full', box, className)}>
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={count} className="absolute right-0 top-0" />
    </Touchable>
  )
}
