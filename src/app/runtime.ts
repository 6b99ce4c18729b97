import { resolveLanguage } from '@/i18n/language';
import { watchIncomingAlerts } from '@/services/alerts/incomingAlerts';
import { createOwnAlertService, type OwnAlertService } from '@/services/alerts/ownAlert';
import { createApiClient } from '@/services/api/client';
import { createCachePersistence } from '@/services/cache/persistence';
import { createQueries, type Queries } from '@/services/cache/queries';
import { createQueryClient } from '@/services/cache/queryClient';
import { startCacheSync } from '@/services/cache/sync';
import type { ServiceContext } from '@/services/context';
import type { DeviceServices, PositionFix, Unsubscribe } from '@/services/device/types';
import { createDeviceMonitor, type DeviceMonitor } from '@/services/deviceMonitor';
import { combineUnsubscribes, runWhile } from '@/services/lifecycle';
import { createPositionService, type PositionService } from '@/services/location/position';
import { createLocationReporter } from '@/services/location/reporter';
import { startTracker } from '@/services/location/tracker';
import { startPushRegistration } from '@/services/notifications/registration';
import { routeNotificationTaps } from '@/services/notifications/taps';
import { startBackgroundRetry } from '@/services/outbox/backgroundRetry';
import { createOutbox, type Outbox } from '@/services/outbox/outbox';
import { createRealtimeClient, type RealtimeClient } from '@/services/realtime/realtime';
import { createServerClock } from '@/services/serverClock';
import { createSessionRevoker } from '@/services/session/revoker';
import { createSessionService, type SessionService } from '@/services/session/session';
import { createTokenStore, SESSION_TOKEN_KEY } from '@/services/session/tokenStore';
import { createStorePersistence } from '@/store/persistence';
import { settingsChanged } from '@/store/settingsSlice';
import { createAppStore } from '@/store/store';

export interface RuntimeConfig {
  /** The server's origin, without a path. */
  apiUrl: string;
  appVersion: string;
}

/** Everything below the screens. It needs no React, so the background tasks run on it too. */
export interface Runtime extends ServiceContext {
  config: RuntimeConfig;
  queries: Queries;
  session: SessionService;
  outbox: Outbox;
  ownAlert: OwnAlertService;
  position: PositionService;
  realtime: RealtimeClient;
  deviceMonitor: DeviceMonitor;
  /** Resolves once the stored state is restored and the services run. It waits for no network. */
  ready: Promise<void>;
  /** Resolves when the work that the fix caused is done, so that the system may suspend the app. */
  handleBackgroundFix(fix: PositionFix | null): Promise<void>;
  /** Resolves once the outbox has been attempted and its new state is saved. */
  retryQueuedWrites(): Promise<void>;
  dispose(): void;
}

export function createRuntime(device: DeviceServices, config: RuntimeConfig): Runtime {
  const { apiUrl } = config;
  const { crashReporter, httpAdapter, storage } = device;

  const store = createAppStore();
  const queryClient = createQueryClient();
  const clock = createServerClock(store);
  const tokenStore = createTokenStore(device, SESSION_TOKEN_KEY);
  const api = createApiClient({ apiUrl, httpAdapter, store, clock, tokenStore });
  const context: ServiceContext = { device, store, queryClient, api, clock };

  const cachePersistence = createCachePersistence(queryClient, device);
  const storePersistence = createStorePersistence({
    store,
    storage,
    crashReporter,
    freeSpace: cachePersistence.deleteTransitGroups,
  });
  const queries = createQueries(context);
  const outbox = createOutbox(context, storePersistence.waitUntilSaved);
  const revoker = createSessionRevoker(context);
  const session = createSessionService(context, { tokenStore, revoker, outbox, cachePersistence });
  const ownAlert = createOwnAlertService(context, outbox);
  const deviceMonitor = createDeviceMonitor(context);
  const realtime = createRealtimeClient(context, { apiUrl, tokenStore });
  const position = createPositionService(context);
  const reporter = createLocationReporter(context, { position, realtime });
  let stopServices: Unsubscribe | null = null;

  async function startServices(): Promise<void> {
    const [languageCode] = device.locale.getLanguageCodes();
    store.dispatch(settingsChanged({ language: resolveLanguage(languageCode) }));
    await cachePersistence.restore();
    await storePersistence.restore();
    stopServices = combineUnsubscribes([
      storePersistence.start(),
      cachePersistence.start(),
      deviceMonitor.start(),
      ownAlert.start(),
      outbox.start(),
      startBackgroundRetry(context),
      revoker.start(),
      startTracker(context, position),
      reporter.start(),
      runWhile(
        store,
        (state) => state.session.isSignedIn,
        () => watchIncomingAlerts(context),
      ),
      startCacheSync(context, queries),
      realtime.start(),
      startPushRegistration(context),
      routeNotificationTaps(context),
    ]);
  }

  const ready = startServices();

  return {
    ...context,
    config,
    queries,
    session,
    outbox,
    ownAlert,
    position,
    realtime,
    deviceMonitor,
    ready,
    async handleBackgroundFix(fix) {
      await ready;
      position.acceptFix(fix);
      await outbox.flushIfDue();
      await reporter.waitUntilIdle();
      await storePersistence.waitUntilSaved();
    },
    async retryQueuedWrites() {
      await ready;
      await outbox.flush();
      await storePersistence.waitUntilSaved();
    },
    dispose() {
      stopServices?.();
      queryClient.clear();
    },
  };
}
