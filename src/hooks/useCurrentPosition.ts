import { useEffect } from 'react';

import type { PositionFix } from '@/services/device/types';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

/** Her newest fix, which may be old. The GPS watcher runs while the caller is mounted. */
export function useCurrentPosition(): PositionFix | null {
  const { position } = useRuntime();
  useEffect(() => position.retainWatcher(), [position]);
  return useAppSelector((state) => state.device.fix);
}
