import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { RECORD_SCHEMAS } from '@/lib/domain/collections';
import {
  MAX_RITUAL_STEP_COUNT,
  MAX_RITUAL_STEP_LENGTH,
  MAX_RITUAL_TITLE_LENGTH,
} from '@/lib/domain/customRitual';
import { MAX_STORED_DUMP_BODY_LENGTH, MAX_STORED_DUMP_TEXT_LENGTH } from '@/lib/domain/dump';
import {
  MAX_AFTERMATH_LENGTH,
  MAX_BEHAVIOUR_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TRIGGER_LENGTH,
} from '@/lib/domain/hijack';
import { MAX_PLAN_ACTION_LENGTH } from '@/lib/domain/plan';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_SHADOW_DESCRIPTION_LENGTH,
  profileFieldsSchema,
} from '@/lib/domain/profile';
import { MAX_NOTE_LENGTH } from '@/lib/domain/ritualLog';

import { createProfile, createRecord, prepareRecord, seedProfile, stampFields } from './documents';
import { setUpRules } from './rulesEnvironment';

/** One code point in two UTF-16 units. */
const EMOJI = '🌗';

const { appleSub, email, timezone, pushToken } = profileFieldsSchema.shape;
const PROFILE_TEXT_LIMITS = [
  ['displayName', MAX_DISPLAY_NAME_LENGTH],
  ['shadowDescription', MAX_SHADOW_DESCRIPTION_LENGTH],
  ['appleSub', appleSub.maxLength],
  ['email', email.unwrap().maxLength],
  ['timezone', timezone.maxLength],
  ['pushToken', pushToken.unwrap().maxLength],
];

/** Returns `length` UTF-16 units. Few enough are emoji for a dump to fit in a 1 MiB document. */
function buildEmojiText(length) {
  const emojiCount = Math.min(Math.floor(length / 2), 5_000);
  return EMOJI.repeat(emojiCount) + 'a'.repeat(length - emojiCount * 2);
}

setUpRules();

describe.each([
  ['ritualLogs', 'note', MAX_NOTE_LENGTH],
  ['hijacks', 'trigger', MAX_TRIGGER_LENGTH],
  ['hijacks', 'behaviour', MAX_BEHAVIOUR_LENGTH],
  ['hijacks', 'aftermath', MAX_AFTERMATH_LENGTH],
  ['dumps', 'body', MAX_STORED_DUMP_BODY_LENGTH],
  ['dumps', 'plainText', MAX_STORED_DUMP_TEXT_LENGTH],
  ['urges', 'trigger', MAX_TRIGGER_LENGTH],
  ['plans', 'trigger', MAX_TRIGGER_LENGTH],
  ['plans', 'action', MAX_PLAN_ACTION_LENGTH],
  ['customRituals', 'title', MAX_RITUAL_TITLE_LENGTH],
  ['triggerMerges', 'sourceTrigger', MAX_TRIGGER_LENGTH],
  ['triggerMerges', 'targetTrigger', MAX_TRIGGER_LENGTH],
])('%s.%s', (collectionName, field, maxLength) => {
  test('accepts emoji text at the limit, as the schema does', async () => {
    const { owner, path, record } = prepareRecord(collectionName, {
      [field]: buildEmojiText(maxLength),
    });

    expect(RECORD_SCHEMAS[collectionName].safeParse(record).success).toBe(true);
    await assertSucceeds(owner.setDocument(path, record));
  });

  test('denies text past the limit', async () => {
    await assertFails(createRecord(collectionName, { [field]: 'a'.repeat(maxLength + 1) }));
  });
});

describe.each([
  ['hijacks', 'tags', MAX_TAG_COUNT, MAX_TAG_LENGTH],
  ['customRituals', 'steps', MAX_RITUAL_STEP_COUNT, MAX_RITUAL_STEP_LENGTH],
])('%s.%s', (collectionName, field, maxCount, maxLength) => {
  test('accepts a full list of emoji text at the limit', async () => {
    const items = Array(maxCount).fill(buildEmojiText(maxLength));
    await assertSucceeds(createRecord(collectionName, { [field]: items }));
  });

  test('denies one item too many', async () => {
    await assertFails(createRecord(collectionName, { [field]: Array(maxCount + 1).fill('a') }));
  });

  test.each([...Array(maxCount).keys()])(
    'denies text past the limit at index %i',
    async (index) => {
      const items = Array(maxCount)
        .fill('a')
        .with(index, 'a'.repeat(maxLength + 1));
      await assertFails(createRecord(collectionName, { [field]: items }));
    },
  );
});

describe.each(PROFILE_TEXT_LIMITS)('profile.%s', (field, maxLength) => {
  test('accepts emoji text at the limit', async () => {
    await assertSucceeds(createProfile({ [field]: buildEmojiText(maxLength) }));
  });

  test('denies text past the limit', async () => {
    await assertFails(createProfile({ [field]: 'a'.repeat(maxLength + 1) }));
  });
});

test.each([
  ['ASCII', 'ab'],
  ['Han', '日記'],
  ['non-BMP Han', '𠮷𩸽'],
  ['combining marks', 'e\u0301'],
  ['flags', '🇮🇪'],
  ['line breaks', `\n${EMOJI}`],
])('accepts %s at a limit', async (_, sample) => {
  const trigger = sample.repeat(MAX_TRIGGER_LENGTH / sample.length).padEnd(MAX_TRIGGER_LENGTH, 'a');
  await assertSucceeds(createRecord('hijacks', { trigger }));
});

test('denies emoji text past a limit', async () => {
  await assertFails(createRecord('hijacks', { trigger: buildEmojiText(MAX_TRIGGER_LENGTH + 1) }));
});

describe('the limit of 1,000 expressions per request', () => {
  const longestProfileFields = {
    ...Object.fromEntries(
      PROFILE_TEXT_LIMITS.map(([field, maxLength]) => [field, buildEmojiText(maxLength)]),
    ),
    createdAt: 1,
    morningRitualId: 'box-breathing',
    eveningRitualId: 'body-scan',
    assignments: [],
    morningReminder: '06:00',
    eveningReminder: '22:00',
    nextPushAt: 1,
  };

  test('allows a hijack with every field at its limit', async () => {
    await assertSucceeds(
      createRecord('hijacks', {
        trigger: buildEmojiText(MAX_TRIGGER_LENGTH),
        behaviour: buildEmojiText(MAX_BEHAVIOUR_LENGTH),
        aftermath: buildEmojiText(MAX_AFTERMATH_LENGTH),
        tags: Array(MAX_TAG_COUNT).fill(buildEmojiText(MAX_TAG_LENGTH)),
      }),
    );
  });

  test('allows a new profile with every field at its limit', async () => {
    await assertSucceeds(createProfile(longestProfileFields));
  });

  test('allows a change to every profile field at once', async () => {
    const { owner, path } = await seedProfile();
    await assertSucceeds(owner.mergeDocument(path, stampFields(longestProfileFields)));
  });
});
