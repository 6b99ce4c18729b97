import { useEffect, useRef } from 'react';

import { useDevice } from '@/hooks/useDevice';
import type { HapticPattern } from '@/services/device/types';

/** Plays `pattern` each time `level` rises above its value at the previous render. */
export function useHapticCue(pattern: HapticPattern, level: number): void {
  const { haptics } = useDevice();
  const previousLevel = useRef(level);

  useEffect(() => {
    if (level > previousLevel.current) haptics.play(pattern);
    previousLevel.current = level;
  }, [haptics, pattern, level]);
}
