/** Formats instants in `timeZone`, in the order that the Swedish locale shares with ISO 8601. */
export function createLocalClock(timeZone: string) {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    timeStyle: 'medium',
  });
  return {
    /** `YYYY-MM-DD` */
    formatDate: (instant: Date) => dateFormat.format(instant),
    /** `YYYY-MM-DD HH:MM:SS` */
    formatDateTime: (instant: Date) =>
      `${dateFormat.format(instant)} ${timeFormat.format(instant)}`,
  };
}
