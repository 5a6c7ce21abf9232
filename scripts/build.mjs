import { ensureBuilt } from './lib/builds.mjs'
import { ensureInstalled } from './lib/install.mjs'

const named = process.argv.slice(2)

ensureInstalled()
await ensureBuilt(named.length ? named : undefined)
