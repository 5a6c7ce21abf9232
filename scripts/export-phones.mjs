// Makes the release bundles for both phones, and fails when one has grown past its limit.
import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { expoEnvironment, root, runTool } from './lib/run.mjs'

const MAX_MEGABYTES = 7
const OUTPUT = '.cache/phones'
const PLATFORMS = ['ios', 'android']

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform])
// These bundles are only measured, so any address will do.
const environment = {
  EXPO_PUBLIC_API_URL: 'https://rent.example',
  ...process.env,
  ...expoEnvironment
}
runTool('expo/bin/cli', ['export', ...platformOptions, '--output-dir', OUTPUT], environment)

const { fileMetadata } = JSON.parse(readFileSync(join(root, OUTPUT, 'metadata.json'), 'utf8'))
for (const platform of PLATFORMS) {
  const megabytes = statSync(join(root, OUTPUT, fileMetadata[platform].bundle)).size / 1e6
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, of ${MAX_MEGABYTES} allowed`)
  if (megabytes >= MAX_MEGABYTES) process.exitCode = 1
}
