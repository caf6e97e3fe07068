const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** `lastCheckedAt` is the ISO timestamp of the last completed check, or null before the first. */
export function isCheckDue(lastCheckedAt: string | null, nowMs: number): boolean {
  if (lastCheckedAt === null) return true;
  const elapsedMs = nowMs - Date.parse(lastCheckedAt);
  // A negative value means that the clock was set back, so the real interval is unknown.
  return elapsedMs < 0 || elapsedMs >= CHECK_INTERVAL_MS;
}
