import './global.css'
import './lib/zodConfig'

import { registerRootComponent } from 'expo'

import { App, sessionStarted } from './app/App'
import { startBackgroundTask } from './lib/device/backgroundTask'

startBackgroundTask(sessionStarted)
registerRootComponent(App)
