import path from 'node:path';

import { buildSync } from 'esbuild';

import functionsPackage from '@/functions/package.json';

const BUNDLES = [
  { entryPoint: 'functions/src/index.ts', outputFile: 'functions/dist/index.js' },
  { entryPoint: 'dev/functions/index.ts', outputFile: 'dev/functions/dist/index.js' },
];

for (const { entryPoint, outputFile } of BUNDLES) {
  buildSync({
    absWorkingDir: path.resolve(__dirname, '..'),
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    // The emulator runs a bundle on the developer's Node, which may be older than the deployed one.
    target: 'node20',
    // Cloud Functions installs these. Every other package comes from the root and is bundled.
    external: Object.keys(functionsPackage.dependencies),
    sourcemap: true,
    logLevel: 'info',
  });
}
