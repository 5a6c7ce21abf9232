import { once } from 'node:events'
import { connect, createServer } from 'node:net'

import { onTestFinished } from 'vitest'

/** Stands on loopback between servers and a test's database, and breaks as a network does. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl)
  const links = new Set<any>()
  let isHanging = false

  function silence(link) {
    link.isSilent = true
    for (const side of [link.client, link.database]) side.unpipe().resume()
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    const database = connect({ port: Number(target.port), host: target.hostname, noDelay: true })
    const link = { client, database, isSilent: false }
    links.add(link)
    client.pipe(database).pipe(client)
    // Neither end of a silent link learns that the other has gone.
    client.on('error', () => {}).on('close', () => link.isSilent || database.destroy())
    database.on('error', () => {}).on('close', () => link.isSilent || client.destroy())
    if (isHanging) silence(link)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  const { port } = proxy.address()

  function refuse() {
    proxy.close()
    for (const { client, database } of links) [client, database].forEach((side) => side.destroy())
  }
  onTestFinished(refuse)

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    /** Ends every connection, and accepts no more. */
    refuse,
    /** Open connections go silent for good, and new ones work, as in a failover. */
    failOver: () => links.forEach(silence),
    /** New connections are silent too. */
    hang() {
      isHanging = true
      links.forEach(silence)
    },
    async recover() {
      isHanging = false
      if (!proxy.listening) await once(proxy.listen(port, '127.0.0.1'), 'listening')
    },
    /** How many silent connections the servers have yet to give up. */
    silentCount: () => [...links].filter((link) => link.isSilent && !link.client.closed).length
  }
}
