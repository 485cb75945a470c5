/** Doubles `baseMs` per earlier failure up to `maxMs`, then picks from the upper half at random. */
export function getJitteredBackoffMs(failureCount: number, baseMs: number, maxMs: number): number {
  const ceilingMs = Math.min(maxMs, baseMs * 2 ** failureCount);
  return (ceilingMs * (1 + Math.random())) / 2;
}
