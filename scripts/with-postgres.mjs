// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL.
import { startPostgres } from './lib/postgres.mjs'
import { run } from './lib/run.mjs'

const [command, ...args] = process.argv.slice(2)
const postgres = await startPostgres({ fsync: 'off' })
process.on('exit', postgres.stop)
// The command gets the signal too; outliving it lets the database be stopped.
process.on('SIGINT', () => {})
run(command, args, { env: { TEST_DATABASE_URL: postgres.url } })
