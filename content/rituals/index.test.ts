import { RITUAL_GROUPS, ritualSchema } from '@/lib/domain/ritual';

import { BREATHING_CAUTION } from './cautions';
import { RITUAL_ICONS } from './icons';
import { findRitual, RITUALS } from './index';

test('has at least 18 rituals', () => {
  expect(RITUALS.length).toBeGreaterThanOrEqual(18);
});

test.each(RITUAL_GROUPS)('has at least five rituals in the %s group', (group) => {
  expect(RITUALS.filter((ritual) => ritual.slot === group).length).toBeGreaterThanOrEqual(5);
});

test.each(['id', 'title', 'tagline'])('gives each ritual a unique %s', (field) => {
  expect(new Set(RITUALS.map((ritual) => ritual[field])).size).toBe(RITUALS.length);
});

test('has exactly one icon per ritual', () => {
  expect(Object.keys(RITUAL_ICONS).sort()).toEqual(RITUALS.map((ritual) => ritual.id).sort());
});

test.each(['square-up', 'lights-down', 'the-long-exhale', 'half-speed'])(
  '%s carries the breathing caution',
  (id) => {
    expect(findRitual(id).caution).toBe(BREATHING_CAUTION);
  },
);

describe.each(RITUALS)('$id', (ritual) => {
  test('matches the schema', () => {
    expect(ritualSchema.parse(ritual)).toEqual(ritual);
  });

  test('has a title, tagline and summary that fit a card', () => {
    expect(ritual.title.length).toBeLessThanOrEqual(22);
    expect(ritual.tagline.length).toBeLessThanOrEqual(22);
    expect(ritual.summary.length).toBeLessThanOrEqual(80);
  });
});

describe('findRitual', () => {
  test('returns the ritual with the given id', () => {
    expect(findRitual('close-the-day').title).toBe('Close the day');
  });

  test('returns undefined for an unknown id', () => {
    expect(findRitual('unknown')).toBeUndefined();
  });
});
