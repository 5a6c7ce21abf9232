import { useState, type ReactElement } from 'react'

import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { ALREADY_INVITED } from '@/contract/invitations'
import { CALLED_OFF, isApiError } from '@/lib/api/errors'

interface ReplaceQuestion {
  /** Sends an invitation, asking first if it would replace someone else's on the same number. */
  send: <Sent>(invite: (replace?: true) => Promise<Sent>) => Promise<Sent>
  dialog: ReactElement
}

export function useReplaceQuestion(consequence = 'A number can hold only one.'): ReplaceQuestion {
  const [question, setQuestion] = useState<{ message: string; answer: (yes: boolean) => void }>()
  const [visible, setVisible] = useState(false)

  async function send<Sent>(invite: (replace?: true) => Promise<Sent>): Promise<Sent> {
    try {
      return await invite()
    } catch (error) {
      if (!isApiError(error) || error.code !== ALREADY_INVITED) throw error
      setVisible(true)
      const agreed = await new Promise((answer) => setQuestion({ message: error.message, answer }))
      setVisible(false)
      if (!agreed) throw CALLED_OFF
      return invite(true)
    }
  }

  const dialog = (
    <ConfirmDialog
      needsNetwork
      visible={visible}
      title="Replace the earlier invitation?"
      message={`${question?.message} ${consequence}`}
      confirmLabel="Replace"
      cancelLabel="Keep it"
      onConfirm={() => question?.answer(true)}
      onClose={() => question?.answer(false)}
    />
  )
  return { send, dialog }
}
