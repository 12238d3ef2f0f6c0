import { maxBy } from 'es-toolkit/array';

import { HOUR_MS } from '@/lib/domain/localDate';

import type { AnalysedHijack } from './analysisRequest';
import type { Hypothesis } from './hypothesis';
import { listIds, type Journal } from './journal';
import { drawIndex, type Random } from './random';
import { estimatePValue } from './significance';
import { describeDayPart, describeHour } from './wording';

const BINS_PER_HOUR = 2;
const DAY_BIN_COUNT = 24 * BINS_PER_HOUR;
const WINDOW_BIN_COUNT = 4 * BINS_PER_HOUR;
const WAKING_BIN_COUNT = 16 * BINS_PER_HOUR;
const EPISODE_GAP_MS = 2 * HOUR_MS;

/** The half-hour bins of a run of hijacks, each within `EPISODE_GAP_MS` of the previous one. */
type Episode = number[];

function getBin({ localTime }: AnalysedHijack): number {
  const [hour, minute] = localTime.split(':').map(Number);
  return Math.floor((hour + minute / 60) * BINS_PER_HOUR);
}

function countBinsBetween(startBin: number, endBin: number): number {
  return (endBin - startBin + DAY_BIN_COUNT) % DAY_BIN_COUNT;
}

function listEpisodes(hijacks: readonly AnalysedHijack[]): Episode[] {
  const episodes: Episode[] = [];
  let previousOccurredAt = -Infinity;
  for (const hijack of hijacks) {
    if (hijack.occurredAt - previousOccurredAt > EPISODE_GAP_MS) episodes.push([]);
    episodes[episodes.length - 1].push(getBin(hijack));
    previousOccurredAt = hijack.occurredAt;
  }
  return episodes;
}

/** Returns the number of hijacks in the window that starts at each bin. */
function countPerWindow(episodes: readonly Episode[]): number[] {
  const hijackCounts = new Array<number>(DAY_BIN_COUNT).fill(0);
  for (const episode of episodes) {
    for (const bin of episode) {
      for (let offset = 0; offset < WINDOW_BIN_COUNT; offset += 1) {
        hijackCounts[(bin - offset + DAY_BIN_COUNT) % DAY_BIN_COUNT] += 1;
      }
    }
  }
  return hijackCounts;
}

/** Moves `episode` as a whole to a random time of the waking day. */
function shiftEpisode(episode: Episode, random: Random): Episode {
  const startBin = drawIndex(WAKING_BIN_COUNT, random);
  return episode.map((bin) => (startBin + countBinsBetween(episode[0], bin)) % WAKING_BIN_COUNT);
}

/** Of the windows with the most hijacks, returns the start of one that begins with a hijack. */
function findBusiestStartBin(episodes: readonly Episode[]): number {
  const hijackCounts = countPerWindow(episodes);
  return maxBy(episodes.flat(), (bin) => hijackCounts[bin]) ?? 0;
}

/** Tests whether the busiest four hours hold more than chance puts in any four waking hours. */
export function testTimeOfDay({ hijacks }: Journal): Hypothesis {
  const episodes = listEpisodes(hijacks);
  const pValue = estimatePValue(Math.max(...countPerWindow(episodes)), (random) =>
    Math.max(...countPerWindow(episodes.map((episode) => shiftEpisode(episode, random)))),
  );

  const startBin = findBusiestStartBin(episodes);
  const [startHour, middleHour, endHour] = [0, WINDOW_BIN_COUNT / 2, WINDOW_BIN_COUNT].map(
    (offset) => ((startBin + offset) % DAY_BIN_COUNT) / BINS_PER_HOUR,
  );
  const circumstance = `between ${describeHour(startHour)} and ${describeHour(endHour)}`;
  const cited = hijacks.filter(
    (hijack) => countBinsBetween(startBin, getBin(hijack)) < WINDOW_BIN_COUNT,
  );
  const percent = Math.round((100 * cited.length) / hijacks.length);
  return {
    pValue,
    circumstance,
    blindSpot: {
      kind: 'timeOfDay',
      title: `Four hours ${describeDayPart(middleHour)}`,
      description: `${cited.length} of your ${hijacks.length} hijacks came ${circumstance}.`,
      comparison: {
        unit: 'percent',
        values: [
          { label: 'Those hours', value: percent },
          { label: 'Other hours', value: 100 - percent },
        ],
      },
      entryIds: listIds(cited),
    },
  };
}
