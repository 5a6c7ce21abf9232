import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { TextField, type TextFieldProps } from '@/components/common/TextField'
import { identifier, isEmail, phone } from '@/contract/contacts'
import { readTyped } from '@/contract/typed'
import { useRefusal } from '@/hooks/account/useRefusal'
import { useAction } from '@/hooks/common/useAction'

const EMAIL_MESSAGE = 'Enter a valid e-mail address'

export const contactKinds = {
  either: {
    schema: identifier,
    field: {
      label: 'Phone or e-mail',
      icon: 'person-outline',
      placeholder: 'Mobile number or e-mail',
      inputMode: 'email',
      autoComplete: 'username'
    }
  },
  phone: {
    schema: phone,
    field: {
      label: 'Phone number',
      icon: 'call-outline',
      placeholder: '10-digit mobile number',
      inputMode: 'tel',
      autoComplete: 'tel'
    }
  },
  email: {
    schema: z
      .string()
      .refine((typed) => isEmail(readTyped(typed)), EMAIL_MESSAGE)
      .pipe(identifier),
    field: {
      label: 'E-mail address',
      icon: 'mail-outline',
      placeholder: 'name@example.com',
      inputMode: 'email',
      autoComplete: 'email'
    }
  }
} satisfies Record<string, { schema: z.ZodType<string>; field: TextFieldProps }>

export type ContactKind = keyof typeof contactKinds

interface Props {
  kind: ContactKind
  initial: string
  /** Sends at once, for a number that was typed on the screen before. */
  sendAtOnce?: boolean
  onType?: (typed: string) => void
  onSend: (contact: string) => Promise<void>
  /** Stands between the field and its button. */
  children?: ReactNode
}

export function ContactStep({
  kind,
  initial,
  sendAtOnce = false,
  onType,
  onSend,
  children
}: Props): ReactElement {
  const { schema, field } = contactKinds[kind]
  const [typed, setTyped] = useState(initial)
  const [mistake, setMistake] = useState<string>()
  const refusal = useRefusal()

  const send = useAction(async () => {
    const contact = schema.safeParse(typed)
    setMistake(contact.error?.issues[0]?.message)
    if (contact.success) await onSend(contact.data).catch(refusal.show)
  })
  const sendUnasked = useEffectEvent(send.run)
  useEffect(() => {
    if (sendAtOnce) void sendUnasked()
  }, [sendAtOnce])

  return (
    <>
      <TextField
        {...field}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typed}
        error={mistake ?? refusal.message}
        onChangeText={(next) => {
          setTyped(next)
          onType?.(next)
          setMistake(undefined)
          refusal.clear()
        }}
        onSubmitEditing={send.run}
      />
      {children}
      <Button
        needsNetwork
        label="Send code"
        loading={send.pending}
        disabled={refusal.mustWait}
        onPress={send.run}
      />
    </>
  )
}
