import { Command } from 'commander'

import { version } from '@/package.json'

import { backOfficeCommands } from './back-office'
import { serveCommand } from './serve'

const program = new Command('rental-platform').version(version)
for (const command of [serveCommand, ...backOfficeCommands]) program.addCommand(command)

program.parseAsync().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
