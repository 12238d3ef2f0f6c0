const HOUR_NAMES = 'twelve one two three four five six seven eight nine ten eleven'.split(' ');

/** A member's text is always quoted and never inflected, so any wording stays grammatical. */
export function quoteText(text: string): string {
  const singleLine = text.trim().replace(/\s+/g, ' ');
  return `“${singleLine.replace(/(?<=\p{L})[.,;:]$/u, '')}”`;
}

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeDayPart(hour: number): string {
  if (hour < 5 || hour >= 22) return 'at night';
  if (hour < 12) return 'in the morning';
  if (hour < 18) return 'in the afternoon';
  return 'in the evening';
}

/** Spells out a whole or half `hour`, because the server cannot know a device's clock format. */
export function describeHour(hour: number): string {
  if (hour === 0) return 'midnight';
  if (hour === 12) return 'noon';
  const prefix = Number.isInteger(hour) ? '' : 'half past ';
  const dayPart = hour >= 1 && hour < 12 ? 'in the morning' : describeDayPart(hour);
  return `${prefix}${HOUR_NAMES[Math.floor(hour) % 12]} ${dayPart}`;
}
