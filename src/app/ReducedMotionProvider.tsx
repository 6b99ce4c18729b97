import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionContext } from '@/hooks/useReducedMotion';

/** Reads the asynchronous system setting once, so that a sheet knows it on its first render. */
export function ReducedMotionProvider({ children }: PropsWithChildren): ReactElement {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) {
        setIsReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}
