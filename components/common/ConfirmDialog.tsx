import { useState, type ReactElement, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { settled } from '@/hooks/common/useAction'
import { messageOf } from '@/lib/api/errors'

import { Button, ButtonRow } from './Button'
import { Callout } from './Callout'
import { Overlay } from './Overlay'
import { Text } from './Text'

interface Props {
  visible: boolean
  onClose: () => void
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
  needsNetwork?: boolean
  /** The dialog closes when this succeeds, and shows the reason when it is refused. */
  onConfirm: () => unknown
  children?: ReactNode
}

function Question({
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  danger,
  needsNetwork,
  onConfirm,
  children
}: Omit<Props, 'visible'>): ReactElement {
  const [refusal, setRefusal] = useState<string>()

  async function confirm(): Promise<void> {
    try {
      await settled(onConfirm())
      onClose()
    } catch (error) {
      setRefusal(messageOf(error))
    }
  }

  return (
    <View className="max-h-[85%] w-[90%] max-w-[400px] gap-5 self-center rounded-3xl bg-white p-5">
      <ScrollView className="shrink grow-0" contentContainerClassName="gap-2">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!message && <Text className="text-muted">{message}</Text>}
        {children}
        {!!refusal && <Callout tone="danger" message={refusal} />}
      </ScrollView>
      <ButtonRow>
        <Button variant="outline" label={cancelLabel} onPress={onClose} />
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          needsNetwork={needsNetwork}
          onPress={confirm}
        />
      </ButtonRow>
    </View>
  )
}

export const ConfirmDialog = ({ visible, ...question }: Props): ReactElement => (
  <Overlay visible={visible} onClose={question.onClose} label={question.title} entrance="fade">
    <Question {...question} />
  </Overlay>
)
