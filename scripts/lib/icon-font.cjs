const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')

const subsetFont = require('subset-font')

const SOURCES = ['app', 'components', 'constants', 'hooks', 'lib', 'utils']
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons'

function wordsQuotedIn(root) {
  const files = SOURCES.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => join(root, folder, name))
  )
  return new Set(
    files.flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [])
  )
}

/** Writes an Ionicons.ttf and Ionicons.json that hold only the icons which the source names. */
exports.writeIconFont = async (root, folder) => {
  const words = wordsQuotedIn(root)
  const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`)).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, ''))
  )
  const font = await subsetFont(
    readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`)),
    String.fromCodePoint(...glyphs.map(([, code]) => code)),
    { targetFormat: 'sfnt' }
  )
  mkdirSync(folder, { recursive: true })
  writeFileSync(join(folder, 'Ionicons.ttf'), font)
  writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(glyphs)))
}
