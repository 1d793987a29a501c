import { useEffect } from 'react';
import { useControllers } from '@hooks/useControllers';

/** Dismisses `outcome` after `timeoutMs`. Without `timeoutMs` it stays until the user closes it. */
export function useOutcomeTimeout(outcome, timeoutMs) {
  const { dismissOutcome } = useControllers().call;
  useEffect(() => {
    if (!timeoutMs) {
      return undefined;
    }
    const timer = setTimeout(dismissOutcome, timeoutMs);
    return () => clearTimeout(timer);
  }, [dismissOutcome, outcome, timeoutMs]);
}
