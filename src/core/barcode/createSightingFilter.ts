/** How long a code must be out of view before it counts as a new scan. */
export const RESCAN_INTERVAL_MS = 2000;

/** Records that `code` is in view at `timeMs`. Returns true if it has just come into view. */
export type SightingFilter = (code: string, timeMs: number) => boolean;

/** The camera reports a code in every frame. The filter reduces a run of frames to one scan. */
export function createSightingFilter(): SightingFilter {
  const lastSeenMsByCode = new Map<string, number>();
  return (code, timeMs) => {
    const lastSeenMs = lastSeenMsByCode.get(code) ?? -Infinity;
    lastSeenMsByCode.set(code, timeMs);
    return timeMs - lastSeenMs >= RESCAN_INTERVAL_MS;
  };
}
