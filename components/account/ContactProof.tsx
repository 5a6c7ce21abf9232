import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react'
import { BackHandler, Platform } from 'react-native'

import { formatPhone, isEmail } from '@/contract/contacts'
import { HOUR } from '@/contract/time'
import { useAppSelector } from '@/hooks/common/useAppSelector'
import { provingChanged } from '@/lib/session/slice'
import { store } from '@/lib/store'

import { CodeStep } from './CodeStep'
import { ContactStep, type ContactKind } from './ContactStep'

/** Longer than a code lasts: someone who is told that theirs ran out need only tap Resend. */
const RESUMES_WITHIN = HOUR

const formatContact = (contact: string): string =>
  isEmail(contact) ? contact : formatPhone(contact)

export interface ContactProofProps {
  kind: ContactKind
  /** A contact that was typed on an earlier screen. */
  given?: string | null
  sendAtOnce?: boolean
  request: (identifier: string) => Promise<unknown>
  verify: (identifier: string, code: string) => Promise<unknown>
  /** Other fields of the first step. */
  above?: ReactNode
  below?: ReactNode
  /** For a screen that keeps what is typed. */
  onType?: (typed: string) => void
  /** Checks those fields before a code is sent. */
  mayRequest?: (identifier: string) => boolean
  /** Shown beneath the first step only. */
  children?: ReactNode
}

/** Asks for a phone or e-mail, then for the code that was sent to it. */
export function ContactProof({
  kind,
  given,
  sendAtOnce,
  request,
  verify,
  above,
  below,
  onType,
  mayRequest = () => true,
  children
}: ContactProofProps): ReactElement {
  const [openedAt] = useState(Date.now)
  const proving = useAppSelector(({ session: { proving } }) =>
    proving?.kind === kind && proving.sentAt > openedAt - RESUMES_WITHIN ? proving : undefined
  )
  const awaitsCode = !!proving && !proving.isBeingChanged

  const changeContact = (): void =>
    void store.dispatch(provingChanged(proving && { ...proving, isBeingChanged: true }))
  const onBackPress = useEffectEvent(() => {
    changeContact()
    return true
  })
  useEffect(() => {
    if (!awaitsCode || Platform.OS !== 'android') return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => onBackPress())
    return () => listener.remove()
  }, [awaitsCode])

  async function send(identifier: string): Promise<void> {
    await request(identifier)
    store.dispatch(provingChanged({ kind, identifier, sentAt: Date.now() }))
  }

  async function enterCode(identifier: string, code: string): Promise<void> {
    await verify(identifier, code)
    store.dispatch(provingChanged())
  }

  if (awaitsCode) {
    return (
      <CodeStep
        sentTo={formatContact(proving.identifier)}
        sentAt={proving.sentAt}
        onVerify={(code) => enterCode(proving.identifier, code)}
        onResend={() => send(proving.identifier)}
        onChangeContact={changeContact}
      />
    )
  }
  return (
    <>
      {above}
      <ContactStep
        kind={kind}
        initial={formatContact(proving?.identifier ?? given ?? '')}
        sendAtOnce={sendAtOnce && !proving}
        onType={onType}
        onSend={async (identifier) => (mayRequest(identifier) ? send(identifier) : undefined)}>
        {below}
      </ContactStep>
      {children}
    </>
  )
}
