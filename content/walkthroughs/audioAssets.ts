import backInTheRoom from '@/assets/audio/back-in-the-room.m4a';
import callItsMove from '@/assets/audio/call-its-move.m4a';
import closeTheDay from '@/assets/audio/close-the-day.m4a';
import dropTheCharges from '@/assets/audio/drop-the-charges.m4a';
import forTheRecord from '@/assets/audio/for-the-record.m4a';
import halfSpeed from '@/assets/audio/half-speed.m4a';
import lightBeforeScreen from '@/assets/audio/light-before-screen.m4a';
import lightsDown from '@/assets/audio/lights-down.m4a';
import meetTheObstacle from '@/assets/audio/meet-the-obstacle.m4a';
import nightRounds from '@/assets/audio/night-rounds.m4a';
import onYourOwnSide from '@/assets/audio/on-your-own-side.m4a';
import oneHardThing from '@/assets/audio/one-hard-thing.m4a';
import outOfReach from '@/assets/audio/out-of-reach.m4a';
import rideTheUrge from '@/assets/audio/ride-the-urge.m4a';
import sayItsName from '@/assets/audio/say-its-name.m4a';
import secondOpinion from '@/assets/audio/second-opinion.m4a';
import squareUp from '@/assets/audio/square-up.m4a';
import theLongExhale from '@/assets/audio/the-long-exhale.m4a';
import unclench from '@/assets/audio/unclench.m4a';
import visitingHours from '@/assets/audio/visiting-hours.m4a';
import whatYouStandOn from '@/assets/audio/what-you-stand-on.m4a';

/** The bundled audio of each walkthrough, by ritual id. */
export const AUDIO_ASSETS: Record<string, number> = {
  'back-in-the-room': backInTheRoom,
  'call-its-move': callItsMove,
  'close-the-day': closeTheDay,
  'drop-the-charges': dropTheCharges,
  'for-the-record': forTheRecord,
  'half-speed': halfSpeed,
  'light-before-screen': lightBeforeScreen,
  'lights-down': lightsDown,
  'meet-the-obstacle': meetTheObstacle,
  'night-rounds': nightRounds,
  'on-your-own-side': onYourOwnSide,
  'one-hard-thing': oneHardThing,
  'out-of-reach': outOfReach,
  'ride-the-urge': rideTheUrge,
  'say-its-name': sayItsName,
  'second-opinion': secondOpinion,
  'square-up': squareUp,
  'the-long-exhale': theLongExhale,
  unclench,
  'visiting-hours': visitingHours,
  'what-you-stand-on': whatYouStandOn,
};
