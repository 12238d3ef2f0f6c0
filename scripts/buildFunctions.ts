import { buildSync } from 'esbuild';

import functionsPackage from '@/functions/package.json';

const [entryPoint, outputDirectory] = process.argv.slice(2);

buildSync({
  entryPoints: [entryPoint],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  // The emulator runs a bundle on the developer's Node, which may be older than the deployed one.
  target: 'node20',
  // Cloud Functions installs these. Every other package comes from the root and is bundled.
  external: Object.keys(functionsPackage.dependencies),
  sourcemap: true,
  logLevel: 'info',
});
