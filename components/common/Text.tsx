import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'

import { colors, tones, type Tone } from '@/constants/theme'
import { cn } from '@/utils/classes'

const variants = {
  display: 'text-[28px] font-bold leading-[34px] tracking-tight',
  title: 'text-xl font-bold',
  heading: 'text-lg font-semibold leading-6',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  detail: 'text-sm text-muted',
  caption: 'text-xs text-muted'
}

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants
  tone?: Tone
}

export const Text = ({
  variant = 'body',
  tone,
  className,
  style,
  ...props
}: AppTextProps): ReactElement => (
  <NativeText
    maxFontSizeMultiplier={1.8}
    // As on a phone, text keeps within its parent, and gives way in a row only when told to.
    className={cn('min-w-0 max-w-full shrink-0 text-ink', variants[variant], className)}
    style={[tone && { color: colors[tones[tone].text] }, style]}
    {...props}
  />
)
