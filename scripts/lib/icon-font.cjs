const { mkdirSync, readFileSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')

const subsetFont = require('subset-font')

const { matchesInSource } = require('./app-source.cjs')

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons'

/** Writes an Ionicons.ttf and Ionicons.json that hold only the icons which the source names. */
exports.writeIconFont = async (root, folder) => {
  const words = matchesInSource(root, /(?<=['"])[a-z\d-]+(?=['"])/g)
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
