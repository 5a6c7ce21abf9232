import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type ParamListBase
} from '@react-navigation/native'
import isEqual from 'lodash/isEqual'

import { recordTokenInPath } from '@/contract/links'

import { forgetAddress } from './device/incomingLinks'
import { createSignal } from './signal'

export const TABS_ROUTE = 'tabs'
/** The first screen of a record's link, as the tabs are the account's. */
export const RECORD_ROUTE = 'record'

export type LinkConfig = NonNullable<LinkingOptions<ParamListBase>['config']>

export const navigationRef = createNavigationContainerRef<ParamListBase>()

let config: LinkConfig | null = null
let waitingLink: string | null = null
let waitsForSignIn = false
let recordLink: string | null = null

export const waitingLinkChanged = createSignal()

/** The link that came while there were no screens to open it in, unless it was put off. */
export const readWaitingLink = (): string | null => (waitsForSignIn ? null : waitingLink)

function setWaitingLink(link: string | null): void {
  waitingLink = link
  waitsForSignIn = false
  waitingLinkChanged.emit()
}

/** Shows the usual sign-in, and opens the waiting link after it. */
export function putOffWaitingLink(): void {
  waitsForSignIn = true
  waitingLinkChanged.emit()
}

export const recordLinkChanged = createSignal()

/** The token of the job's or visit's link that is shown in front of the account. */
export const readRecordLink = (): string | null => recordLink

function setRecordLink(token: string | null): void {
  if (token === recordLink) return
  recordLink = token
  config = null
  recordLinkChanged.emit()
}

export function leaveRecordLink(): void {
  forgetAddress()
  setRecordLink(null)
}

function go(link: string, move: 'push' | 'replace'): void {
  const token = recordTokenInPath(link)
  if (token) {
    dropWaitingLink()
    return setRecordLink(token)
  }
  // A screen that the link lacks is the account's.
  if (recordLink && !(config && getStateFromPath(link, config))) leaveRecordLink()
  if (!config || !navigationRef.isReady()) return setWaitingLink(link)
  const state = getStateFromPath(link, config)
  const target = state && findFocusedRoute(state)
  if (!target) return
  const { name, params } = target
  const current = navigationRef.getCurrentRoute()

  if (name === RECORD_ROUTE) {
    navigationRef.dispatch(StackActions.popTo(RECORD_ROUTE))
  } else if (state.routes.at(-1)?.name === TABS_ROUTE) {
    navigationRef.dispatch(StackActions.popTo(TABS_ROUTE, { screen: name, params }))
  } else if (current?.name !== name || !isEqual(current.params, params)) {
    navigationRef.dispatch(StackActions[move](name, params))
  }
}

/** Opens a path such as `/tickets/<id>`. One that comes before sign-in is opened after it. */
export const openLink = (link: string): void => go(link, 'push')

/** The same, in place of the current screen, so that Back skips a finished form. */
export const replaceLink = (link: string): void => go(link, 'replace')

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.dispatch(CommonActions.goBack())
  else if (recordLink) leaveRecordLink()
}

export function currentLink(): string | null {
  const state = navigationRef.isReady() && navigationRef.getRootState()
  return config && state ? getPathFromState(state, config) : null
}

/** The navigator calls this with its paths once it is ready, and with null when it goes. */
export function connectNavigator(paths: LinkConfig | null): void {
  config = paths
  const link = waitingLink
  if (!paths || !link) return
  setWaitingLink(null)
  openLink(link)
}

export const dropWaitingLink = (): void => setWaitingLink(null)
