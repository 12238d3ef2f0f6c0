import { readdirSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js/ios';

/** Returns the path of the file with `extension` that `npm run build:bundle` wrote. */
export function findBundleFile(extension: '.hbc' | '.js' | '.map'): string {
  const fileName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${BUNDLE_DIRECTORY} has no ${extension} file`);
  return path.join(BUNDLE_DIRECTORY, fileName);
}
