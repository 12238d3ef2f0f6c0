export const BREATHING_CAUTION =
  'Sit or lie down, and never do this while driving. Stop if you feel dizzy. Skip any breath holds if you are pregnant or have a heart, lung or panic condition.';
