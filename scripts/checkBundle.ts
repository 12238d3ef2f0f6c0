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

// Some Metro options, such as Expo's tree shaking, drop NativeWind's styles without an error.
if (!readFileSync(findBundleFile('.js'), 'utf8').includes('"rounded-card":')) {
  throw new Error('The production bundle has no style rule for the class rounded-card');
}

console.log(
  `The production bundle has its styles, and none of its ${sources.length} sources is in dev/.`,
);
