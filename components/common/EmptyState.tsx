import type { ReactElement } from 'react'
import { View } from 'react-native'

import { isGone, messageOf, statusOf } from '@/lib/api/errors'
import { goBack } from '@/lib/navigation'
import { recheckConnection } from '@/lib/offline/connectivity'

import { Button, type ButtonProps } from './Button'
import { IconTile, type IconName } from './Icon'
import { Text } from './Text'

export interface EmptyStateProps {
  icon: IconName
  title: string
  /** What to do next. */
  message?: string
  action?: ButtonProps
}

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps): ReactElement => (
  <View className="grow items-center justify-center gap-2 px-4 py-12">
    <IconTile name={icon} size={72} className="mb-2 rounded-3xl" />
    <Text variant="heading" role="heading" aria-level={2} className="text-center">
      {title}
    </Text>
    {!!message && <Text className="max-w-80 text-center text-muted">{message}</Text>}
    {action && <Button className="mt-3 min-h-12 px-6" {...action} />}
  </View>
)

export const NOT_FOUND: EmptyStateProps = {
  icon: 'search-outline',
  title: 'Not found',
  message: 'It may have been removed, or it belongs to another account.',
  action: { label: 'Go back', variant: 'outline', onPress: goBack }
}

interface ErrorStateProps {
  error: unknown
  onRetry: () => unknown
  /** Replaces parts of the "Not found" state. */
  gone?: Partial<EmptyStateProps>
}

export function ErrorState({ error, onRetry, gone }: ErrorStateProps): ReactElement {
  if (isGone(error)) return <EmptyState {...NOT_FOUND} {...gone} />
  const unreachable = statusOf(error) === 0
  const retry = (): void => {
    if (unreachable) recheckConnection()
    onRetry()
  }
  return (
    <EmptyState
      icon={unreachable ? 'cloud-offline-outline' : 'warning-outline'}
      title={unreachable ? 'No connection' : 'This did not load'}
      message={unreachable ? 'This will load as soon as you are back online.' : messageOf(error)}
      action={{ label: 'Retry', variant: 'outline', icon: 'refresh', onPress: retry }}
    />
  )
}
