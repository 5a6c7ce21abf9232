const { join } = require('node:path')

const { buildSync } = require('esbuild')

const { matchesInSource } = require('./app-source.cjs')

function zodEntry(root) {
  const { z } = require('zod')
  const used = [...matchesInSource(root, /(?<=\bz\s*\.)\w+\b(?!<)/g)].filter((name) => name in z)
  return `import * as all from 'zod'
    export const z = { ${used.sort().map((name) => `${name}: all.${name}`)} }`
}

/**
 * Metro bundles all that a library exports, such as zod's messages in fifty languages. This writes
 * a module with only the exports that the app uses, and gives its path for each library.
 */
exports.writeShakenLibraries = (root, folder) => {
  const entries = {
    zod: zodEntry(root),
    'libphonenumber-js/min': `export { parsePhoneNumberFromString } from 'libphonenumber-js/min'`
  }
  const paths = Object.entries(entries).map(([library, contents]) => {
    const outfile = join(folder, `${library}.js`)
    buildSync({ stdin: { contents, resolveDir: root }, bundle: true, format: 'esm', outfile })
    return [library, outfile]
  })
  return new Map(paths)
}
