import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { Switch, View } from 'react-native'

import { colors, tones, type Tone } from '@/constants/theme'
import { useAction } from '@/hooks/common/useAction'

import { Icon, IconTile, type IconName } from './Icon'
import { Divider } from './Section'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface RowProps {
  title: string
  detail?: string | null
  icon?: IconName
  tone?: Tone
  /** In place of the icon: an avatar or a photo. */
  leading?: ReactNode
  /** Before the chevron, inside the row's button: an amount, say. */
  aside?: ReactNode
  /** In place of the chevron. It is outside the row's own button, so it may be a control. */
  trailing?: ReactNode
  onPress?: () => unknown
  disabled?: boolean
}

export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  aside,
  trailing,
  onPress,
  disabled
}: RowProps): ReactElement {
  const { run } = useAction(() => onPress?.())
  const layout = 'min-h-14 flex-1 flex-row items-center gap-3 py-2.5'
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View className="flex-1">
        <Text tone={tone === 'danger' ? tone : undefined} className="font-medium">
          {title}
        </Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
      </View>
      {aside}
    </>
  )
  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Touchable onPress={run} disabled={disabled} className={layout}>
          {content}
          {trailing === undefined && <Icon name="chevron-forward" size={18} color="outline" />}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing}
    </View>
  )
}

/** Rows with a rule between each two. */
export const Rows = ({ children }: { children: ReactNode }): ReactElement => (
  <View>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={(child as ReactElement).key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </View>
)

interface SwitchRowProps {
  label: string
  detail?: string
  icon?: IconName
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

// react-native-web would otherwise paint the thumb of a switch that is on in its own teal.
const webThumb = { activeThumbColor: colors.white }

export const SwitchRow = ({
  label,
  detail,
  icon,
  value,
  onChange,
  disabled
}: SwitchRowProps): ReactElement => (
  <Row
    title={label}
    detail={detail}
    icon={icon}
    trailing={
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.ink }}
        thumbColor={colors.white}
        className="web:h-7 web:w-12"
        {...webThumb}
      />
    }
  />
)

/** A name and its value on one line, as in a price breakdown. */
export const Fact = ({
  label,
  value,
  strong = false
}: {
  label: string
  value: string
  strong?: boolean
}): ReactElement => (
  <View className="flex-row justify-between gap-4">
    <Text variant={strong ? 'strong' : 'body'} className={strong ? 'shrink' : 'shrink text-muted'}>
      {label}
    </Text>
    <Text variant={strong ? 'strong' : 'body'} className="max-w-[65%] text-right">
      {value}
    </Text>
  </View>
)

/** A small icon and a line of detail, as in a card. */
export const IconLine = ({
  icon,
  text,
  tone,
  lines
}: {
  icon: IconName
  text: string
  tone?: Tone
  lines?: number
}): ReactElement => (
  <View className="shrink flex-row gap-1.5">
    <View className="h-5 justify-center">
      <Icon name={icon} size={15} color={tones[tone ?? 'neutral'].text} />
    </View>
    <Text variant="detail" tone={tone} numberOfLines={lines} className="shrink">
      {text}
    </Text>
  </View>
)
