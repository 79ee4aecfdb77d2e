import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const ROOT_DIRECTORY = path.join(__dirname, '../..')

export const APP_DIRECTORIES = [
  ...['navigation', 'screens', 'components', 'contexts', 'services'],
  ...['widgets', 'utils', 'astronomy', 'theme'],
]

export function readSource(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')
}

/** Paths relative to the repository root. */
export function listSourceFiles(directories, extension) {
  return directories.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((name) => name.endsWith(extension))
      .map((name) => path.join(directory, name))
  )
}
