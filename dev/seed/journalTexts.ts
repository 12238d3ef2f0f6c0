/** The texts of an invented member. A text that is listed twice is drawn twice as often. */

export interface HijackTemplate {
  triggers: string[];
  behaviours: string[];
  aftermaths: (string | null)[];
  tags: string[];
  hours: number[];
}

export const HIJACK_TEMPLATES = {
  lateEmail: {
    triggers: ['late email', 'late email', 'late email', 'another late email', 'late emails again'],
    behaviours: ['scrolling', 'scrolling', 'scrolling', 'scrolling', 'rewrote my reply six times'],
    aftermaths: ['up late', 'up late', 'up late', 'up late again', 'lay awake drafting answers'],
    tags: ['work'],
    hours: [19, 20, 21, 22],
  },
  badSleep: {
    triggers: ['bad sleep', 'bad sleep', 'bad sleep', 'terrible sleep'],
    behaviours: ['skipped the gym', 'skipped the gym', 'put off the proposal', 'snapped at Priya'],
    aftermaths: ['felt guilty all day', 'guilt, then more coffee', 'worked through lunch', null],
    tags: ['tired'],
    hours: [8, 9, 10, 11],
  },
  alone: {
    triggers: ['being alone', 'being alone', 'being alone', 'alone all evening'],
    behaviours: ['ordered a takeaway', 'opened the wine', 'four episodes in a row'],
    aftermaths: ['felt sluggish', 'left the washing up again', 'never rang Tom back', null],
    tags: ['home'],
    hours: [17, 18, 19, 20],
  },
  comparison: {
    triggers: ['LinkedIn', 'LinkedIn', 'LinkedIn', 'LinkedIn', 'LinkedIn again'],
    behaviours: ['closed my portfolio', 'read old colleagues’ profiles'],
    aftermaths: ['lost the afternoon', 'decided it was too late to apply', null],
    tags: ['work', 'comparing'],
    hours: [12, 13, 14, 15],
  },
  occasional: {
    triggers: ['Mum called', 'credit card statement', 'train cancelled', 'vague feedback'],
    behaviours: ['bought things I don’t need', 'went quiet', 'ate the biscuits', 'cancelled plans'],
    aftermaths: ['headache by teatime', 'apologised later', null],
    tags: [],
    hours: [9, 12, 14, 16, 18],
  },
} satisfies Record<string, HijackTemplate>;

export const SHADOW_DESCRIPTION =
  'The voice that says one more minute won’t matter, then blames me for the hour.';

export const PLAN_TEXT = {
  trigger: 'LinkedIn',
  action: 'close the tab and give my portfolio ten minutes',
};

export const RITUAL_NOTES = {
  morning: [
    'Started the proposal before opening my inbox.',
    'Took four minutes. I had been avoiding it for a week.',
    'Rang the bank at last.',
    'Didn’t want to. Did it anyway.',
    'Picked something too big. Smaller tomorrow.',
  ],
  evening: [
    'Three things for tomorrow, and none of them urgent.',
    'Laptop in the other room.',
    'Rushed it, but it is written down.',
    'The list was shorter than it felt.',
  ],
};

export const DUMP_TEXTS = [
  'That email landed at ten and I answered it in my head until one.\nIt needed two lines. It could have waited.',
  'Good day, mostly. Got the first section drafted and went for a walk instead of checking anything.',
  'Worried about Thursday. I know the material. What I don’t know is what I’ll say if Martin interrupts again.',
  'The flat is very quiet when I’m alone in it. I keep the telly on so that I don’t notice.\nAsk Tom about climbing.',
  'Things circling: the boiler, Mum’s birthday, the invoice I haven’t chased. None of them takes ten minutes.',
  'I call it research, but I was on LinkedIn measuring myself against people I haven’t spoken to in years. Envy, plainly.',
  'Said no to the extra project. Heart going like mad, and then nothing happened. Nobody minded.',
  'Annoyed with Priya for something that was really my own doing. Tell her tomorrow, before the stand-up.',
  'Cooked properly. Phone stayed in my coat. Felt calm for the first time this week.',
  'The portfolio is nearly finished and has been for months. If I finish it, somebody can turn it down.',
  'Too many tabs open, in every sense. Stressed about money without having looked at the actual figure.',
  'Mum asked when I’m visiting and I heard an accusation. She was probably only asking when I’m visiting.',
  'Noticed the pull at about nine and just watched it for a bit. It does get bored and wander off.',
  'Nothing much to say. Tired, a bit flat, still turned up.',
  'Martin liked the draft. I spent the afternoon hunting for the catch. There may not be one.',
  'Ran for twenty minutes in the rain. Proud of that.\nRemember this feeling next time the alarm goes.',
  'I keep waiting to feel ready. I can’t think of one thing I ever did because I felt ready.',
];
