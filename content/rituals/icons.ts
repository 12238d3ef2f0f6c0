import type Ionicons from '@expo/vector-icons/Ionicons';

/** The icon name of each catalogue ritual, by id. */
export const RITUAL_ICONS: Record<string, keyof typeof Ionicons.glyphMap> = {
  'one-hard-thing': 'flag-outline',
  'light-before-screen': 'sunny-outline',
  'meet-the-obstacle': 'trail-sign-outline',
  'call-its-move': 'git-branch-outline',
  'square-up': 'square-outline',
  'what-you-stand-on': 'compass-outline',
  'out-of-reach': 'lock-closed-outline',
  'close-the-day': 'moon-outline',
  unclench: 'body-outline',
  'for-the-record': 'bookmark-outline',
  'lights-down': 'bed-outline',
  'visiting-hours': 'hourglass-outline',
  'drop-the-charges': 'document-text-outline',
  'night-rounds': 'flashlight-outline',
  'the-long-exhale': 'leaf-outline',
  'ride-the-urge': 'water-outline',
  'half-speed': 'speedometer-outline',
  'on-your-own-side': 'heart-outline',
  'back-in-the-room': 'hand-left-outline',
  'say-its-name': 'pricetag-outline',
  'second-opinion': 'chatbubbles-outline',
};
