import { ensureBuilt } from './lib/builds.mjs'
import { ensureInstalled } from './lib/install.mjs'

ensureInstalled()
await ensureBuilt()

// In this process, so that a signal meant for `npm start` reaches the server.
process.argv.splice(2, 0, 'serve', '--demo')
await import('../dist/cli.cjs')
