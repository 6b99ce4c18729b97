/** Each function takes a URL glob or pattern. `page.unrouteAll()` undoes them. */
import type { Page } from '@playwright/test';

/** Leaves matching requests unanswered, for a loading state. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => {});
}

/** Answers matching requests with 503, for an error state. */
export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) =>
    route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', message: 'Simulated failure' },
    }),
  );
}

/** Drops matching requests without a response, as when the server is unreachable. */
export async function dropRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) => route.abort());
}
