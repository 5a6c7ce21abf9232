import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { BackHandler, Platform } from 'react-native'

import { formatPhone, isEmail } from '@/contract/contacts'

import { CodeStep } from './CodeStep'
import { ContactStep, type ContactKind } from './ContactStep'

const formatContact = (contact: string): string =>
  isEmail(contact) ? contact : formatPhone(contact)

interface Props {
  kind: ContactKind
  /** A contact that was typed on the screen before. Its code is sent at once. */
  given?: string | null
  request: (identifier: string) => Promise<unknown>
  verify: (identifier: string, code: string) => Promise<unknown>
  /** Shown beneath the first step only. */
  children?: ReactNode
}

/** Asks for a phone or e-mail, then for the code that was sent to it. */
export function ContactProof({ kind, given, request, verify, children }: Props): ReactElement {
  const [sentTo, setSentTo] = useState<string>()
  const [awaitingCode, setAwaitingCode] = useState(false)

  useEffect(() => {
    if (!awaitingCode || Platform.OS !== 'android') return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setAwaitingCode(false)
      return true
    })
    return () => listener.remove()
  }, [awaitingCode])

  async function send(contact: string): Promise<void> {
    await request(contact)
    setSentTo(contact)
    setAwaitingCode(true)
  }

  if (sentTo && awaitingCode) {
    return (
      <CodeStep
        sentTo={formatContact(sentTo)}
        onVerify={(code) => verify(sentTo, code)}
        onResend={() => request(sentTo)}
        onChangeContact={() => setAwaitingCode(false)}
      />
    )
  }
  return (
    <>
      <ContactStep
        kind={kind}
        initial={formatContact(sentTo ?? given ?? '')}
        sendAtOnce={!!given && !sentTo}
        onSend={send}
      />
      {children}
    </>
  )
}
