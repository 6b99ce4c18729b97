import path from 'node:path';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Language } from '@/i18n/language';

import type { DeviceState, LaunchOptions } from '../../dev/preview/types';
import { findFreePort } from '../../scripts/network';
import { waitForLaunch } from './device';
import { DevServer, SERVER_HOST } from './DevServer';
import { Rider, type RiderOptions } from './Rider';

const SERVER_START_TIMEOUT_MS = 300_000;

/** Chromium's own report of a refused or dropped request, which tests cause on purpose. */
const NETWORK_FAILURE = /^(Failed to load resource: (?!.*status of 500)|WebSocket connection to)/;

interface AppOptions extends Partial<DeviceState> {
  /** Defaults to the language of the rider's account. */
  language?: Language;
  /** Runs before the app loads, for example to intercept its first requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

interface TestFixtures {
  server: DevServer;
  createRider: (options?: RiderOptions) => Promise<Rider>;
  /** Opens the app on a new phone: signed in as `rider`, or signed out for null. */
  openApp: (rider: Rider | null, options?: AppOptions) => Promise<Page>;
}

function collectProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_FAILURE.test(message.text())) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
  return problems;
}

export const test = base.extend<TestFixtures, { workerServer: DevServer }>({
  workerServer: [
    async ({}, provide, { parallelIndex, project }) => {
      const databaseName = `gulrah_e2e_${path.basename(project.outputDir)}_${parallelIndex}`;
      const server = new DevServer(await findFreePort(SERVER_HOST), databaseName);
      // Teardown does not run when the setup times out.
      process.once('exit', () => void server.stop());
      await server.reset();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  server: [
    async ({ workerServer }, provide, testInfo) => {
      if (workerServer.isModified) await workerServer.reset();
      workerServer.output = '';
      await provide(workerServer);
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server output', { body: workerServer.output });
      }
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],

  context: async ({ context }, provide) => {
    const problems = collectProblems(context);
    await provide(context);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  createRider: ({ server }, provide) => provide((options) => Rider.create(server, options)),

  // Pages share one browser context: the preview keeps all of its state per tab.
  openApp: ({ server, context }, provide) =>
    provide(async (rider, { language, beforeLoad, ...deviceState } = {}) => {
      const session = rider && { token: rider.token, user: await rider.request('GET', '/me') };
      const launchOptions: LaunchOptions = {
        apiUrl: server.url,
        language: language ?? session?.user.language,
        session,
        deviceState,
      };
      const page = await context.newPage();
      await page.addInitScript((value) => (window.previewLaunchOptions = value), launchOptions);
      await beforeLoad?.(page);
      await page.goto(process.env.E2E_PREVIEW_URL);
      await waitForLaunch(page);
      return page;
    }),
});

export { expect };
