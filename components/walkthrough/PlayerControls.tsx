import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { formatDuration } from '@/components/shared/formatDuration';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { RangeLabels } from '@/components/shared/RangeLabels';
import { Scrubber } from '@/components/shared/Scrubber';

import { REWIND_SEC, type Playback } from './usePlayback';

const SIDE_BUTTON_CLASS_NAME =
  'h-14 w-14 items-center justify-center rounded-full bg-card active:opacity-75';

interface PlayerControlsProps {
  playback: Playback;
  durationSec: number;
}

export function PlayerControls({ playback, durationSec }: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { isMuted } = playback;
  const isPlaying = playback.status === 'playing';
  const elapsedSec = Math.floor(playback.positionSec);
  const times = { elapsed: formatDuration(elapsedSec), total: formatDuration(durationSec) };

  return (
    <View className="-mt-3 gap-3">
      <Scrubber
        label={t('walkthrough.position')}
        value={elapsedSec}
        maxValue={durationSec}
        valueText={t('walkthrough.positionValue', times)}
        step={REWIND_SEC}
        onChange={playback.seekTo}
      >
        <View className="gap-2 pt-4">
          <ProgressBar tone="insight" fraction={playback.positionSec / durationSec} />
          <RangeLabels startLabel={times.elapsed} endLabel={times.total} />
        </View>
      </Scrubber>
      <View className="flex-row items-center justify-center gap-7">
        <Pressable
          role="button"
          aria-label={t('walkthrough.rewind', { count: REWIND_SEC })}
          onPress={playback.rewind}
          className={SIDE_BUTTON_CLASS_NAME}
        >
          <AppText variant="button" maxFontSizeMultiplier={1.3}>
            {t('walkthrough.rewindGlyph', { count: REWIND_SEC })}
          </AppText>
        </Pressable>
        <Pressable
          role="button"
          aria-label={isPlaying ? t('walkthrough.pause') : t('walkthrough.play')}
          onPress={isPlaying ? playback.pause : playback.play}
          className="h-[76px] w-[76px] items-center justify-center rounded-full bg-accent active:opacity-75"
        >
          <Icon name={isPlaying ? 'pause' : 'play'} color="background" size={30} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={isMuted ? t('walkthrough.unmute') : t('walkthrough.mute')}
          onPress={playback.toggleMute}
          className={SIDE_BUTTON_CLASS_NAME}
        >
          <Icon
            name={isMuted ? 'volume-mute-outline' : 'volume-medium-outline'}
            color="textPrimary"
            size={22}
          />
        </Pressable>
      </View>
    </View>
  );
}
