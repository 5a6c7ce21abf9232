import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useState, type ReactElement } from 'react'

import { EmergencyBanner } from '@/components/tickets/EmergencyBanner'
import type { Position } from '@/contract/rights'
import { lastTabLink } from '@/lib/session/lastTab'

import { FloatingTabBar } from './FloatingTabBar'
import { segmentsOf, tabsByPosition, type Tab } from './tabs'
import { TabScene } from './TabScene'

const Tabs = createBottomTabNavigator()

/** Unless a link names a tab, a tenant opens on their last, and the rest on what needs them. */
export function TabNavigator({ position }: { position: Position }): ReactElement {
  const [lastLink] = useState(position === 'tenant' ? lastTabLink() : null)
  const tabs = tabsByPosition[position]
  const lastSegmentOf = (tab: Tab): string | undefined =>
    segmentsOf(tab).find(({ name }) => tab.path + name === lastLink)?.name
  const lastTab = tabs.find((tab) => tab.path === lastLink || lastSegmentOf(tab))

  function initialParamsOf(tab: Tab): { segment: string } | undefined {
    const segment = lastSegmentOf(tab) ?? segmentsOf(tab)[0]?.name
    return segment ? { segment } : undefined
  }

  return (
    <>
      {position !== 'tenant' && <EmergencyBanner />}
      <Tabs.Navigator
        initialRouteName={lastTab?.label}
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => <FloatingTabBar tabs={tabs} {...bar} />}>
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.label} name={tab.label} initialParams={initialParamsOf(tab)}>
            {() => <TabScene tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </>
  )
}
