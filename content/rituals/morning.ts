import type { Ritual } from '@/lib/domain/ritual';

import { BREATHING_CAUTION } from './cautions';

export const MORNING_RITUALS: Ritual[] = [
  {
    id: 'one-hard-thing',
    title: 'One hard thing',
    slot: 'morning',
    tagline: 'Name it, then start it',
    summary: 'Pick the task the Shadow wants to postpone. Shrink it and give it a time.',
    steps: [
      'Name one thing that matters to you and that you keep avoiding.',
      'Shrink it to a first move that takes two minutes or less.',
      'Decide when and where you will make that move today.',
      'Say it in one sentence, then lay out what you need.',
    ],
    tips: [
      'If you still flinch at the first move, halve it. “Open the document” counts.',
      'Choose a time on the clock. “Later” is the Shadow’s favourite hour.',
    ],
    caution: null,
    audioUrl: null,
    durationSec: 240,
  },
  {
    id: 'light-before-screen',
    title: 'Light before screen',
    slot: 'morning',
    tagline: 'Daylight first',
    summary: 'Ten brisk minutes outside, before the Shadow gets hold of your phone.',
    steps: [
      'Put your shoes on before you open a message or a feed.',
      'Walk away from your door for five minutes, fast enough that you could talk but not sing.',
      'Keep your eyes up: sky, rooftops, the far end of the street.',
      'Turn round and walk back. Decide what you will do first when you get in.',
    ],
    tips: [
      'Leave your shoes and coat by the door the night before. Grey weather counts.',
      'The walkthrough tells you when to turn round, and leaves the last two minutes to you. Keep it quiet enough to hear traffic.',
    ],
    caution:
      'If you have a heart or mobility condition, ask your doctor what pace is right. Stop if you are in pain, dizzy or unusually breathless.',
    audioUrl: null,
    durationSec: 480,
  },
  {
    id: 'meet-the-obstacle',
    title: 'Meet the obstacle',
    slot: 'morning',
    tagline: 'See the catch coming',
    summary: 'Picture what you want from today, then plan for the part of you that resists it.',
    steps: [
      'Wish: name one thing you want today that is hard but possible.',
      'Outcome: picture the best thing about having done it.',
      'Obstacle: find the feeling, habit or excuse in you that gets in the way.',
      'Plan: finish the sentence “If that shows up, then I will…”',
    ],
    tips: [
      'Keep the order. The outcome gives you a reason to look at the obstacle.',
      '“No time” is rarely the whole answer. Ask what you do when the time is there.',
    ],
    caution:
      'Choose a wish that is within your reach. If it depends on luck or on someone else, pick another.',
    audioUrl: null,
    durationSec: 300,
  },
  {
    id: 'call-its-move',
    title: 'Call its move',
    slot: 'morning',
    tagline: 'One cue, one answer',
    summary: 'The Shadow is predictable. Decide your answer before it makes its move.',
    steps: [
      'Name the moment you are most likely to be hijacked today: where, when, and what sets it off.',
      'Choose one small action to take instead.',
      'Join them in a sentence: “If this happens, then I will do that.”',
      'Rehearse the scene three times, from the cue to your answer.',
    ],
    tips: [
      'Take the cue from your Log. The last trigger is a fair guess at the next.',
      'Make the action something a camera could see: stand up, fill a glass, open the file.',
    ],
    caution:
      'Plan a replacement, not a “don’t”. “I won’t scroll” leaves you nothing to do when the moment comes.',
    audioUrl: null,
    durationSec: 180,
  },
  {
    id: 'square-up',
    title: 'Square up',
    slot: 'morning',
    tagline: 'Four even sides',
    summary: 'Breathe in four even counts, and set your pace before the Shadow sets it.',
    steps: [
      'Sit upright with both feet on the floor.',
      'Breathe in through your nose for four seconds, then hold for four.',
      'Breathe out for four seconds, then hold for four.',
      'Repeat for about two minutes, then let your breath find its own pace.',
    ],
    tips: [
      'A hold is a pause. Keep your throat and jaw loose.',
      'If four seconds is a strain, count three. Even matters more than long.',
    ],
    caution: BREATHING_CAUTION,
    audioUrl: null,
    durationSec: 180,
  },
  {
    id: 'what-you-stand-on',
    title: 'What you stand on',
    slot: 'morning',
    tagline: 'One value, in writing',
    summary: 'Write about one thing you value, so the Shadow is not the only voice today.',
    steps: [
      'Choose one value: honesty, craft, family, courage, or a word of your own.',
      'Write why it matters to you.',
      'Describe one time you acted on it when that was not easy.',
      'Finish with a line on where it could show today.',
    ],
    tips: [
      'Pick the value you hold, not the one you think you should.',
      'Keep the pen moving. Nobody is going to read this.',
    ],
    caution: null,
    audioUrl: null,
    durationSec: 300,
  },
  {
    id: 'out-of-reach',
    title: 'Out of reach',
    slot: 'morning',
    tagline: 'Move one temptation',
    summary: 'Find what the Shadow reaches for first, and make it harder to get.',
    steps: [
      'Name the one thing most likely to pull you off course today.',
      'Put it out of reach: another room, a high shelf, signed out or switched off.',
      'Put something you would rather use in its place.',
      'Decide when, if at all, you get it back.',
    ],
    tips: [
      'Do it now, while you do not want it. Later you will be negotiating.',
      'If you fetch it anyway, log the hijack and move it further tomorrow.',
    ],
    caution: null,
    audioUrl: null,
    durationSec: 120,
  },
];
