import { join } from 'node:path'

/** This file and the built `dist/cli.cjs` are both one folder below the package's root. */
export const packagePath = (path: string): string => join(__dirname, '..', path)
