/** Reanimated skips these animations when the system's Reduce Motion setting is on. */
export const DURATIONS_MS = { quick: 140, standard: 240, slow: 320 };

export const SHEET_SPRING = { damping: 40, stiffness: 420, mass: 1, overshootClamping: true };
export const COMPLETION_SPRING = { damping: 14, stiffness: 120, mass: 1 };
