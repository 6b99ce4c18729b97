import { queryKeys } from '@/lib/queryKeys';
import { withTimeout } from '@/lib/withTimeout';
import { sendPoint } from '@/services/api/shares';
import type { PointInput, PointReceipt } from '@/services/api/types';
import { refreshQueries } from '@/services/cache/queryClient';
import type { ServiceContext } from '@/services/context';
import type { PositionFix, Unsubscribe } from '@/services/device/types';
import { combineUnsubscribes, onConnectivityRegained } from '@/services/lifecycle';
import type { RealtimeClient } from '@/services/realtime/realtime';
import { pointAcknowledged } from '@/store/trackingSlice';

import { canSendPoints, listGrantIds, onAudienceChange } from './audience';
import { toPointInput } from './points';
import type { PositionService } from './position';

const SHARE_INTERVAL_MS = 30_000;
const ALERT_INTERVAL_MS = 10_000;
const RETRY_INTERVAL_MS = 10_000;
/** Fixes arrive slightly early or late; without this, a 10 s interval would often become 20 s. */
const INTERVAL_TOLERANCE_MS = 1_000;
const BATTERY_TIMEOUT_MS = 500;

/** Sends the store's newest fix when one is due. Older fixes are never queued. */
export interface LocationReporter {
  start(): Unsubscribe;
  /** Resolves when no point is in flight. It never rejects. */
  waitUntilIdle(): Promise<void>;
}

interface Dependencies {
  position: PositionService;
  realtime: RealtimeClient;
}

export function createLocationReporter(
  context: ServiceContext,
  { position, realtime }: Dependencies,
): LocationReporter {
  const { api, device, store, queryClient } = context;
  let activeReport: Promise<void> | null = null;
  let lastAttempt: { fix: PositionFix; atMs: number; hasFailed: boolean } | null = null;
  let grantIds: string[] = [];
  /** The server withholds from a new viewer every fix from before this time. */
  let lastGrantAtMs = 0;

  function isDue(fix: PositionFix): boolean {
    if (!lastAttempt) return true;
    if (fix === lastAttempt.fix && !lastAttempt.hasFailed) return false;
    if (lastAttempt.fix.timestampMs < lastGrantAtMs && fix.timestampMs >= lastGrantAtMs)
      return true;
    const regularIntervalMs = store.getState().alert.sent ? ALERT_INTERVAL_MS : SHARE_INTERVAL_MS;
    const intervalMs = lastAttempt.hasFailed ? RETRY_INTERVAL_MS : regularIntervalMs;
    return Math.abs(Date.now() - lastAttempt.atMs) >= intervalMs - INTERVAL_TOLERANCE_MS;
  }

  /** Resolves to null when she narrowed the audience before the point could leave. */
  async function transmitFix(fix: PositionFix): Promise<PointReceipt | null> {
    const batteryLevel = await withTimeout(
      device.battery.getLevel().catch(() => null),
      BATTERY_TIMEOUT_MS,
    );
    const createPoint = (): PointInput => ({ ...toPointInput(fix), batteryLevel });
    if (!canSendPoints(context)) return null;
    const receipt = await realtime.sendPoint(createPoint());
    if (receipt) return receipt;
    return canSendPoints(context) ? sendPoint(api, createPoint()) : null;
  }

  async function reportFix(fix: PositionFix): Promise<void> {
    const attempt = { fix, atMs: Date.now(), hasFailed: false };
    lastAttempt = attempt;
    // A failure needs no report: the sharing banner warns when acknowledgements stop.
    const receipt = await transmitFix(fix).catch(() => null);
    if (!receipt) attempt.hasFailed = true;
    else if (receipt.isTracking) store.dispatch(pointAcknowledged(fix));
    else refreshQueries(queryClient, queryKeys.outgoingShares, queryKeys.openAlerts);
  }

  function reportIfDue(): void {
    const { fix } = store.getState().device;
    if (activeReport || !fix || !isDue(fix) || !canSendPoints(context)) return;
    activeReport = reportFix(fix).then(() => {
      activeReport = null;
      reportIfDue();
    });
  }

  function handleChange(): void {
    const previousGrantIds = grantIds;
    grantIds = listGrantIds(context);
    if (grantIds.some((id) => !previousGrantIds.includes(id))) {
      lastGrantAtMs = Date.now();
      position.requestFix();
    }
    reportIfDue();
  }

  function retryFailedPoint(): void {
    if (lastAttempt?.hasFailed) lastAttempt = null;
    reportIfDue();
  }

  return {
    start() {
      grantIds = listGrantIds(context);
      lastGrantAtMs = Date.now();
      return combineUnsubscribes([
        onAudienceChange(context, handleChange),
        onConnectivityRegained(store, retryFailedPoint),
      ]);
    },
    waitUntilIdle: async () => activeReport ?? undefined,
  };
}
