import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

import { root } from './run.mjs'

/**
 * Starts the built server as a process of its own, and resolves once it prints its address.
 * @param {string[]} flags
 * @param {Record<string, string>} env
 * @returns {Promise<{ url: string, pid: number, output: () => string, stop: (signal?: string) => Promise<number | null> }>}
 */
export function spawnServer(flags, env = {}, cli = join(root, 'dist/cli.cjs')) {
  const child = spawn(process.execPath, [cli, 'serve', ...flags], {
    env: { PATH: process.env.PATH, ...env }
  })
  const closed = once(child, 'close')
  let output = ''
  let url

  async function stop(signal = 'SIGTERM') {
    child.kill(signal)
    return (await closed)[0]
  }

  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk
        url ??= /running at (http:\/\/[\d.]+:\d+)/.exec(output)?.[1]
        if (url) resolve({ url, pid: child.pid, output: () => output, stop })
      })
    }
    closed.then(([code]) => reject(new Error(`The server ended with code ${code}:\n${output}`)))
  })
}
