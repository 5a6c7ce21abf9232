const { readdirSync, readFileSync } = require('node:fs')
const { join } = require('node:path')

const FOLDERS = ['app', 'components', 'constants', 'contract', 'hooks', 'lib', 'utils']

/** Each distinct match of a global pattern in the app's source. */
exports.matchesInSource = (root, pattern) => {
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => join(root, folder, name))
  )
  return new Set(files.flatMap((file) => readFileSync(file, 'utf8').match(pattern) ?? []))
}
