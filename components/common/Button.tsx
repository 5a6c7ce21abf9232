import { Children, type ReactElement, type ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { colors, type ColorName } from '@/constants/theme'
import { useAction } from '@/hooks/common/useAction'
import { useOnline } from '@/hooks/common/useOnline'
import { cn } from '@/utils/classes'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const variants = {
  primary: { box: 'border-ink bg-ink', color: 'white' },
  outline: { box: 'border-ink bg-white', color: 'ink' },
  soft: { box: 'border-surface bg-surface', color: 'ink' },
  danger: { box: 'border-danger bg-danger', color: 'white' },
  success: { box: 'border-success bg-success', color: 'white' },
  link: { box: 'border-transparent px-2', color: 'link' },
  dangerLink: { box: 'border-transparent px-2', color: 'danger' }
} satisfies Record<string, { box: string; color: ColorName }>

export interface ButtonProps {
  label: string
  /** While a returned promise runs, the button spins and ignores taps. A failure is announced. */
  onPress: () => unknown
  variant?: keyof typeof variants
  small?: boolean
  /** For someone who goes by the picture more than the word. */
  large?: boolean
  icon?: IconName
  loading?: boolean
  disabled?: boolean
  /** Disables the button while the app is offline. */
  needsNetwork?: boolean
  /** What a screen reader says, when the label needs its context: "Confirm Asha's visit". */
  spokenLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  small = false,
  large = false,
  icon,
  loading = false,
  disabled = false,
  needsNetwork = false,
  spokenLabel,
  className
}: ButtonProps): ReactElement {
  const { run, pending } = useAction(onPress)
  const cutOff = !useOnline() && needsNetwork
  const busy = loading || pending
  const { box, color } = variants[variant]
  const shownIcon = cutOff ? 'cloud-offline-outline' : icon

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      accessibilityHint={cutOff ? 'Needs a connection' : undefined}
      disabled={disabled || cutOff}
      onPress={busy ? undefined : run}
      className={cn(
        'flex-row items-center justify-center gap-2 border px-3 py-1.5',
        small ? 'rounded-xl' : 'min-h-14 rounded-2xl',
        large && 'min-h-16',
        box,
        className
      )}>
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        shownIcon && <Icon name={shownIcon} size={small ? 18 : large ? 28 : 20} color={color} />
      )}
      <Text
        className={cn(
          'shrink text-center',
          small ? 'text-sm font-semibold' : 'font-bold leading-5',
          large && 'text-xl'
        )}
        style={{ color: colors[color] }}>
        {label}
      </Text>
    </Touchable>
  )
}

/** Buttons side by side, in equal shares. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="flex-row gap-2">
    {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
  </View>
)
