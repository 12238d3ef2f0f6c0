import { readFileSync } from 'node:fs';

import { z } from 'zod/v3';

import { findBundleFile } from './iosBundle';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(findBundleFile('.map'), 'utf8')));

// The check below would pass on any bundle if the source map's path format changed.
if (!sources.includes('/index.tsx')) throw new Error('The source map does not list /index.tsx');

const devSources = sources.filter((source) => source.startsWith('/dev/'));
if (devSources.length > 0)
  throw new Error(`The production bundle contains ${devSources.join(', ')}`);

console.log(`None of the production bundle's ${sources.length} sources is in dev/.`);
