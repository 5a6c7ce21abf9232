import DashboardScreen from '../(owner)/DashboardScreen'
import type { Pane } from './types'

export const todayPane: Pane = { Content: DashboardScreen }
