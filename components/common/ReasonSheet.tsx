import type { ReactElement, ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'

import { text } from '@/contract/fields'
import { settled } from '@/hooks/common/useAction'
import { useApiForm } from '@/hooks/common/useApiForm'

import { Button } from './Button'
import { ChoiceChips } from './Chip'
import { FormText } from './FormFields'
import { RestoredDraft } from './RestoredDraft'
import { Sheet } from './Sheet'

/** A value, or one that depends on what has been typed. */
type OfReason<Value> = Value | ((reason: string) => Value)

interface Props {
  visible: boolean
  onClose: () => void
  title: string
  subtitle?: string
  presets: readonly string[]
  /** Keeps a reason that was not sent, and says so when the sheet opens on it. */
  draftKey?: string
  initialReason?: string | null
  confirmLabel: OfReason<string>
  danger?: OfReason<boolean>
  optional?: boolean
  maxLength?: number
  /** The sheet closes when this succeeds. Otherwise it keeps what was typed. */
  onConfirm: (reason: string) => unknown
  children?: OfReason<ReactNode>
}

export function ReasonSheet({
  presets,
  draftKey,
  initialReason,
  confirmLabel,
  danger,
  optional = false,
  maxLength = 300,
  onConfirm,
  children,
  ...sheet
}: Props): ReactElement {
  const form = useApiForm({
    schema: z.object({ reason: text('a reason', { min: optional ? 0 : 1, max: maxLength }) }),
    defaultValues: { reason: initialReason ?? '' },
    editsRecord: true,
    visible: sheet.visible,
    draftKey,
    async onSubmit({ reason }): Promise<void> {
      await settled(onConfirm(reason.trim()))
      sheet.onClose()
      form.discard()
    }
  })
  const reason = useWatch({ control: form.control, name: 'reason' })
  const given = <Value,>(value: OfReason<Value>): Value =>
    value instanceof Function ? value(reason) : value

  return (
    <Sheet
      {...sheet}
      offlineReason="Reconnect to send this."
      footer={
        <Button
          needsNetwork
          variant={given(danger) ? 'danger' : 'primary'}
          label={given(confirmLabel)}
          onPress={form.submit}
        />
      }>
      {!!draftKey && <RestoredDraft draftKeys={[draftKey]} onDiscard={form.discard} />}
      <ChoiceChips
        label="Quick answers"
        options={presets.map((preset) => ({ value: preset, label: preset }))}
        value={reason}
        onChange={(preset) => form.setValue('reason', preset, { shouldValidate: true })}
      />
      <FormText
        form={form}
        name="reason"
        label={optional ? 'Reason (optional)' : 'Reason'}
        placeholder="Pick one above, or write your own"
        multiline
        inputClassName="min-h-20"
      />
      {given(children)}
    </Sheet>
  )
}
