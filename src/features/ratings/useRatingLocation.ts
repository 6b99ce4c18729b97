import { useEffect, useState } from 'react';

import { getPermissionProblem } from '@/features/location/permissionProblem';
import { useAreas } from '@/hooks/useAreas';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import type { PositionFix } from '@/services/device/types';

import { createPointSearch } from './areaSearch';
import { containsPoint, findAreaAt } from './bounds';
import { getCellBounds } from './cellBounds';
import { getFixProblem, type FixProblem } from './fixProblem';

const TICK_INTERVAL_MS = 1_000;

interface RatingLocation {
  /** False while only a change of permission can make a rating possible. */
  isPermitted: boolean;
  fixProblem: FixProblem | null;
  /** Null unless it is permitted and has no problem. */
  fix: PositionFix | null;
  hasEarlierRating: boolean;
}

function usePhoneNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

function useHasEarlierRating(fix: PositionFix | null): boolean {
  const { data: areas = [] } = useAreas(fix && createPointSearch(fix));
  const queuedWrites = useQueuedWrites('submitRating');
  if (!fix) return false;
  return (
    Boolean(findAreaAt(areas, fix)?.hasOwnRating) ||
    queuedWrites.some(({ rating }) => containsPoint(getCellBounds(fix), rating.fix))
  );
}

/** The fix that a rating would use now, or why there is none. */
export function useRatingLocation(): RatingLocation {
  const isPermitted = getPermissionProblem(useLocationPermission().availability) === null;
  const latestFix = useCurrentPosition();
  const fixProblem = getFixProblem(latestFix, usePhoneNow());
  const fix = isPermitted && !fixProblem ? latestFix : null;
  return { isPermitted, fixProblem, fix, hasEarlierRating: useHasEarlierRating(fix) };
}
