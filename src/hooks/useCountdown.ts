import { useEffect, useState } from 'react';

import { COUNTDOWN_DURATION_MS } from '@/services/alerts/ownAlert';

import { useReducedMotion } from './useReducedMotion';

const FRAME_INTERVAL_MS = 50;

interface Countdown {
  /** Rounded up, and 1 until the screen that shows it is gone. */
  remainingS: number;
  /** With reduced motion it changes once a second. */
  remainingFraction: number;
}

/** Derives the alert countdown from its deadline on the phone's clock, so late timers cause no drift. */
export function useCountdown(deadlineMs: number): Countdown {
  const isMotionReduced = useReducedMotion();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const remainingMs = Math.max(1, deadlineMs - nowMs);
  const remainingS = Math.ceil(remainingMs / 1000);
  const displayedMs = isMotionReduced ? remainingS * 1000 : remainingMs;
  return { remainingS, remainingFraction: displayedMs / COUNTDOWN_DURATION_MS };
}
