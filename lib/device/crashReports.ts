import Bugsnag, { type Event } from '@bugsnag/expo'

/**
 * An error's message can quote anything: a phone number, a token, a line of chat. So a report
 * keeps only the error's class, its stack, and the kind of device.
 */
function keepOnlyCode(event: Event): void {
  for (const error of event.errors) error.errorMessage = ''
  event.breadcrumbs = []
  event.setUser(undefined, undefined, undefined)
  event.device.id = undefined
  const { metaData } = (event as Event & { toJSON(): { metaData: object } }).toJSON()
  for (const section of Object.keys(metaData)) event.clearMetadata(section)
}

export function startCrashReports(apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY): void {
  if (!apiKey) return
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    onError: keepOnlyCode
  })
}

export function reportCrash(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error())
}
