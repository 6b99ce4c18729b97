import { useEffect, useState } from 'react';

import { COUNTDOWN_DURATION_MS } from '@/services/alerts/ownAlert';

/** A countdown as long as the real one that lives only in the caller, so it can raise no alert. */
export function usePracticeCountdown(): { deadlineMs: number; isFinished: boolean } {
  const [deadlineMs] = useState(() => Date.now() + COUNTDOWN_DURATION_MS);
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsFinished(true), deadlineMs - Date.now());
    return () => clearTimeout(timer);
  }, [deadlineMs]);

  return { deadlineMs, isFinished };
}
