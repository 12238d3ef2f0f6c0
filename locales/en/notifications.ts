/** Shown on the lock screen, so no text names the member, a ritual or anything they wrote. */
export const notifications = {
  morning: { title: 'Morning ritual', body: 'A few minutes, before the day decides for you.' },
  evening: { title: 'Evening ritual', body: 'Close the day on your own terms.' },
};
