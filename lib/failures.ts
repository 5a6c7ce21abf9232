import { CALLED_OFF, isApiError, isTemporary, messageOf, SIGNED_OUT } from './api/errors'
import { reportCrash } from './device/crashReports'
import { toast } from './toast'

/** Tells the user why something failed, and offers Retry when trying again could help. */
export function announceFailure(error: unknown, retry: () => void): void {
  if (error === SIGNED_OUT || error === CALLED_OFF) return
  if (!isApiError(error)) reportCrash(error)
  toast.error(messageOf(error), {
    action: isTemporary(error) ? { label: 'Retry', onPress: retry } : undefined
  })
}
