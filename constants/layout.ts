export const PAGE_PADDING = 24;
export const SECTION_GAP = 20;

/** Below this width, divided by the font scale, side-by-side content stacks vertically. */
export const COMPACT_WIDTH = 350;
