// Writes ios/ and android/. Expo's prebuild also copies Expo, React and React Native into
// `dependencies`, which here are the server's, and has no option against it.
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { ensureInstalled } from './lib/install.mjs'
import { expoEnvironment, root, runTool } from './lib/run.mjs'

ensureInstalled()
const manifest = join(root, 'package.json')
const original = readFileSync(manifest)
process.on('exit', () => writeFileSync(manifest, original))
process.on('SIGINT', () => process.exit(130))

runTool('expo/bin/cli', ['prebuild', '--no-install', ...process.argv.slice(2)], expoEnvironment)
