/** Returns 0 to 100, unrounded, or null when `plannedHours` is null or zero. */
export function calculateProgressPercent(
  loggedMinutes: number,
  plannedHours: number | null,
): number | null {
  return plannedHours
    ? Math.min(100, (loggedMinutes * 100) / (plannedHours * 60))
    : null;
}
