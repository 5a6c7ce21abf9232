import type { Role } from '@/contract/endpoint'
import { TABS_ROUTE, type LinkConfig } from '@/lib/navigation'

import { areas } from '../areas'
import type { StackScreen } from '../areas/types'
import { segmentsOf, tabsByRole, type Tab } from './tabs'

export const NOT_FOUND_ROUTE = 'not-found'

export const screensFor = (role: Role): StackScreen[] =>
  areas.flatMap((area) => area.screens).filter((screen) => screen.roles.includes(role))

function patternOf(tab: Tab): string {
  const names = segmentsOf(tab).map((segment) => segment.name)
  return names.length > 0 ? `${tab.path}:segment(${names.join('|')})` : tab.path
}

export function linkConfigFor(role: Role): LinkConfig {
  const tabs = Object.fromEntries(tabsByRole[role].map((tab) => [tab.label, patternOf(tab)]))
  const tabsPath = { path: '', screens: tabs }
  return {
    // Back from a screen that was opened cold leads to the tabs.
    initialRouteName: TABS_ROUTE,
    screens: {
      [TABS_ROUTE]: tabsPath,
      ...Object.fromEntries(screensFor(role).map(({ path }) => [path, path])),
      [NOT_FOUND_ROUTE]: '*'
    }
  }
}
