// The .tsx extension selects the iOS Jest project, which can import audio assets.
import { RITUALS } from '@/content/rituals';

import { AUDIO_ASSETS } from './audioAssets';

test('bundles exactly one audio asset per ritual', () => {
  expect(Object.keys(AUDIO_ASSETS).sort()).toEqual(RITUALS.map((ritual) => ritual.id).sort());
});
