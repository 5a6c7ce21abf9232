import './global.css'
import './lib/zodConfig'

import { registerRootComponent } from 'expo'

import { App } from './app/App'

registerRootComponent(App)
