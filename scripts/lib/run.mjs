// These scripts are JavaScript because they run before anything is installed.
import { spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const root = fileURLToPath(new URL('../..', import.meta.url))

export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Runs a command in the project's root, and ends this process if it fails. */
export function run(command, args, { env = {}, shell = false } = {}) {
  const options = { cwd: root, stdio: 'inherit', shell, env: { ...process.env, ...env } }
  const { status, error } = spawnSync(command, args, options)
  if (error) throw error
  if (status !== 0) process.exit(status ?? 1)
}

/** Runs an installed tool, given the path of its script under node_modules. */
export const runTool = (script, args, env) =>
  run(process.execPath, [join(root, 'node_modules', script), ...args], { env })
