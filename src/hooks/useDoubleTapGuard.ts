import { useEffect, useState } from 'react';

/** Longer than the interval of a double tap. */
export const DOUBLE_TAP_GUARD_MS = 600;

/**
 * True briefly after the mount and after `subject` changes, while a control that has appeared under
 * a finger could take the second tap of a double tap.
 */
export function useDoubleTapGuard(subject?: unknown): boolean {
  const [settled, setSettled] = useState<{ subject: unknown } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ subject }), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return settled === null || settled.subject !== subject;
}
