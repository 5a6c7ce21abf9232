import { join, resolve } from 'node:path'

import { Command } from 'commander'

import { openEmbedded } from '../db/embedded'
import { lockFolder } from '../db/folder-lock'
import { migrate } from '../db/migrate'
import { connectToPostgres } from '../db/postgres'
import { demoParts } from '../demo/parts'
import { seedDemo } from '../demo/seed'
import { systemClock } from '../gateways/clock'
import { folderStorage } from '../gateways/storage'
import { createLog } from '../log'
import { startServer } from '../start'

interface ServeOptions {
  demo?: boolean
  port: string
  host: string
  dataDir: string
}

async function serveDemo({ host, port, dataDir }: ServeOptions): Promise<void> {
  const log = createLog('warn')
  const folder = resolve(dataDir)
  const unlock = await lockFolder(folder)
  const url = process.env.DEMO_DATABASE_URL
  const database = url
    ? connectToPostgres(url, log)
    : await openEmbedded({ dataDir: join(folder, 'database') })
  await migrate(database)

  const server = await startServer({
    ...(await demoParts(database, { host, port: Number(port) })),
    clock: systemClock,
    log,
    storage: folderStorage(join(folder, 'photos')),
    beforeListening: (ctx) => seedDemo(ctx, (step) => console.log(`Making demo ${step}…`))
  })
  server.jobs.start()
  console.log(`The demo is running at ${server.url}/app/`)

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(unlock))
  }
}

export const serveCommand = new Command('serve')
  .description('run the server')
  .option('--demo', 'run a demo, with sample data, a fixed sign-in code and simulated payments')
  .option('--port <number>', 'the port to listen on', '3000')
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option('--data-dir <folder>', 'where photos and the demo database are kept', '.data')
  .action(serveDemo)
