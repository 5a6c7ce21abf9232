import { ensureInstalled } from './lib/install.mjs'
import { runTool } from './lib/run.mjs'

ensureInstalled()
console.log('The phone needs a server that it can reach: npm start -- --host 0.0.0.0')
runTool('expo/bin/cli', ['start', ...process.argv.slice(2)], { EXPO_NO_TELEMETRY: '1' })
