import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BreathCircle } from '@/components/shared/BreathCircle';
import { ErrorContent, LoadingContent } from '@/components/shared/ContentStates';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import type { Ritual } from '@/lib/domain/ritual';
import { getBreathAt, getCaptionAt, type WalkthroughScript } from '@/lib/domain/walkthrough';

import { FinishActions } from './FinishActions';
import { PlayerControls } from './PlayerControls';
import { usePlayback } from './usePlayback';
import { useSystemControls } from './useSystemControls';

interface PlayerProps {
  ritual: Ritual;
  script: WalkthroughScript;
  onRestart: () => void;
}

export function Player({ ritual, script, onRestart }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const { playback, audioElement } = usePlayback(ritual);
  const { status, positionSec } = playback;
  useSystemControls(ritual, playback);

  function renderContent(): ReactNode {
    if (status === 'loading') return <LoadingContent message={t('walkthrough.loading')} />;
    if (status === 'failed') {
      return (
        <ErrorContent {...t('walkthrough.failed', { returnObjects: true })} onRetry={onRestart} />
      );
    }
    return (
      <View className="grow justify-center gap-5">
        <BreathCircle
          breath={getBreathAt(script, positionSec)}
          positionSec={positionSec}
          isRunning={status === 'playing'}
        />
        <AppText variant="lead" className="min-h-20 text-center">
          {status === 'ended' ? t('walkthrough.finished') : getCaptionAt(script, positionSec)}
        </AppText>
      </View>
    );
  }

  function renderFooter(): ReactNode {
    if (status === 'ended') return <FinishActions ritual={ritual} onReplay={onRestart} />;
    return (
      status !== 'loading' &&
      status !== 'failed' && <PlayerControls playback={playback} durationSec={ritual.durationSec} />
    );
  }

  return (
    <>
      <Screen
        tone="insight"
        header={<NavigationHeader icon="chevron-down" />}
        footer={renderFooter()}
      >
        <PageTitle title={ritual.title.toLowerCase()} />
        {renderContent()}
      </Screen>
      {audioElement}
    </>
  );
}
