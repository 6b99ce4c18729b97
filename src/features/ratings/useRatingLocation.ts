import { useEffect, useState } from 'react';

import { useAreas } from '@/hooks/useAreas';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import type { PositionFix } from '@/services/device/types';

import { createPointSearch } from './areaSearch';
import { containsPoint, findAreaAt } from './bounds';
import { getCellBounds } from './cellBounds';
import { getFixProblem, getPermissionProblem, type LocationProblem } from './locationProblem';

const TICK_INTERVAL_MS = 1_000;

type RatingLocation = {
  /** False while only a change of permission can make a rating possible. */
  isPermitted: boolean;
  hasEarlierRating: boolean;
} & ({ problem: null; fix: PositionFix } | { problem: LocationProblem; fix: null });

function usePhoneNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

/** The fix that a rating would use now, or why there is none. */
export function useRatingLocation(): RatingLocation {
  const { availability } = useLocationPermission();
  const latestFix = useCurrentPosition();
  const phoneNowMs = usePhoneNow();
  const permissionProblem = getPermissionProblem(availability);
  const problem = permissionProblem ?? getFixProblem(latestFix, phoneNowMs);
  const fix = problem ? null : latestFix;

  const { data: areas = [] } = useAreas(fix && createPointSearch(fix));
  const queuedWrites = useQueuedWrites('submitRating');

  if (!fix) {
    return {
      problem: problem ?? 'locating',
      fix,
      isPermitted: !permissionProblem,
      hasEarlierRating: false,
    };
  }
  const cellBounds = getCellBounds(fix);
  const hasEarlierRating =
    Boolean(findAreaAt(areas, fix)?.hasOwnRating) ||
    queuedWrites.some(({ rating }) => containsPoint(cellBounds, rating.fix));
  return { problem: null, fix, isPermitted: true, hasEarlierRating };
}
