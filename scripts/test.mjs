import { ensureInstalled } from './lib/install.mjs'
import { runTool } from './lib/run.mjs'

ensureInstalled()
runTool('vitest/vitest.mjs', ['run'])
runTool('jest/bin/jest.js', [])
