// Expo's own check of the native libraries' versions, against the list that ships in its package.
import { expoEnvironment, runTool } from './lib/run.mjs'

runTool('expo/bin/cli', ['install', '--check'], { ...expoEnvironment, CI: '1' })
