import { join, resolve } from 'node:path'

import { Command } from 'commander'

import { SECOND } from '@/contract/time'

import { systemClock as clock } from '../gateways/clock'
import { folderStorage } from '../gateways/storage'
import { createLog } from '../log'
import { demoSettings, readRealSettings, readSettings } from '../settings'
import { startServer, type RunningServer } from '../start'
import { environmentWith, openDatabase, type Flags } from './installation'

// Under the 30 seconds that most supervisors allow before they kill.
const SHUTDOWN_GRACE = 25 * SECOND

async function serveDemo(flags: Flags): Promise<RunningServer> {
  const settings = readSettings(demoSettings, environmentWith(flags))
  const { demoParts } = await import('../demo/parts')
  const { seedDemo } = await import('../demo/seed')
  const log = createLog('warn')
  console.log('Opening the demo’s database…')
  const database = await openDatabase(flags, log)
  const server = await startServer({
    ...(await demoParts(database, settings)),
    clock,
    log,
    storage: folderStorage(join(resolve(settings.DATA_DIR), 'photos')),
    beforeListening: (ctx) => seedDemo(ctx, (step) => console.log(`Making demo ${step}…`))
  })
  console.log(`The demo is running at ${server.url}/app/`)
  return server
}

async function serveForReal(flags: Flags): Promise<RunningServer> {
  const settings = readRealSettings(environmentWith(flags))
  const { realParts } = await import('../real-parts')
  const log = createLog(settings.LOG_LEVEL)
  const parts = await realParts(settings)
  const server = await startServer({
    ...parts,
    database: await openDatabase(flags, log),
    clock,
    log
  })
  if (!settings.SMS_ALERT_URL) {
    log.warn('SMS_ALERT_URL is not set, so no alert is texted, not even an emergency')
  }
  log.info(`The server is running at ${server.url}`)
  return server
}

/** Finishes the requests and jobs under way. `npm start` passes a Ctrl-C on twice. */
function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined
  async function stop(): Promise<void> {
    server.ctx.log.info('The server is stopping')
    setTimeout(() => process.exit(1), SHUTDOWN_GRACE)
    await server.close()
    process.exit(0)
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()))
}

export const serveCommand = new Command('serve')
  .description('run the server')
  .option('--demo', 'run a demo, with sample data, a fixed sign-in code and simulated payments')
  .option('--port <number>', 'the port to listen on (default: 3000)')
  .option('--host <address>', 'the address to listen on (default: 127.0.0.1)')
  .option('--data-dir <folder>', 'where photos and a demo’s database are kept (demo: .data)')
  .action(async (flags: Flags) => {
    const server = await (flags.demo ? serveDemo : serveForReal)(flags)
    server.jobs.start()
    stopOnSignal(server)
  })
