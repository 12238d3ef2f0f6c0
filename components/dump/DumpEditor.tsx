import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SafetyCard } from '@/components/safety/SafetyCard';
import { AppText } from '@/components/shared/AppText';
import { DeleteButton } from '@/components/shared/DeleteButton';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { FieldError } from '@/components/shared/FieldError';
import { closeScreen } from '@/components/shared/navigation';
import { NavigationHeader } from '@/components/shared/NavigationHeader';
import { ScreenBackground } from '@/components/shared/Screen';
import { SectionTitle } from '@/components/shared/Section';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { MAX_DUMP_TEXT_LENGTH } from '@/lib/domain/dump';
import { toDayNumber } from '@/lib/domain/localDate';
import { useStores } from '@/lib/stores/hooks';

import { MoodChip } from './MoodChip';
import { RichTextArea } from './RichTextArea';
import { useDumpDraft } from './useDumpDraft';

export function DumpEditor({ localDate }: { localDate: string }): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { dumps } = useStores().journal;
  const draft = useDumpDraft(localDate);
  const { content, saveStatus, isLimitReached, replacementCount } = useStore(draft.state);
  const [isDeleted, setIsDeleted] = useState(false);

  // Closing waits for the render that deactivates `DiscardGuard`.
  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [isDeleted]);

  async function deleteDump(): Promise<void> {
    // A draft keeps unsaved text when its dump is removed.
    await draft.save();
    await dumps.remove(localDate);
    setIsDeleted(true);
  }

  const prompts = t('dump.prompts', { returnObjects: true });
  const statusText = t('common.pair', {
    first: t('dump.words', { count: content.wordCount }),
    second: t(`dump.saveStatus.${saveStatus}`),
  });
  const headerTrailing = (
    <View className="flex-row items-center gap-3">
      <AppText variant="caption" color="textTertiary" className="shrink">
        {statusText}
      </AppText>
      {saveStatus !== 'empty' && <DeleteButton isIconOnly onDelete={deleteDump} />}
    </View>
  );

  return (
    <ScreenBackground tone="dump">
      <NavigationHeader icon="chevron-down" trailing={headerTrailing} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className="gap-2.5 px-6 pb-4">
          {!isKeyboardVisible && (
            <>
              <SectionTitle title={formatLongDate(localDate)} />
              <AppText role="heading" variant="title">
                {t('dump.title')}
              </AppText>
            </>
          )}
          <FieldError message={saveStatus === 'failed' ? t('dump.saveFailed') : undefined} />
          <FieldError
            message={
              isLimitReached ? t('dump.limitReached', { limit: MAX_DUMP_TEXT_LENGTH }) : undefined
            }
          />
          <SafetyCard isCondensed={isKeyboardVisible} text={content.plainText} />
        </View>
        <RichTextArea
          html={content.body}
          replacementCount={replacementCount}
          placeholder={prompts[toDayNumber(localDate) % prompts.length]}
          onChange={draft.setBody}
          toolbarTrailing={<MoodChip mood={content.mood} onChange={draft.setMood} />}
        />
      </KeyboardAvoidingView>
      <DiscardGuard
        isActive={!isDeleted && saveStatus !== 'saved' && saveStatus !== 'empty'}
        trySave={draft.save}
      />
    </ScreenBackground>
  );
}
