/** Each function takes a URL glob or pattern. `page.unrouteAll()` undoes them. */
import type { Page } from '@playwright/test';

/** Leaves matching requests unanswered, for a loading state. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => {});
}

/** Replaces a response's body, for states that the dev server's fakes never produce. */
export async function replaceResponse(
  page: Page,
  url: string | RegExp,
  json: unknown,
): Promise<void> {
  await page.route(url, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 200, json }),
  );
}

/** Answers matching requests as a proxy does when the server is down, for the unreachable state. */
export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status: 503 }));
}

/** Answers matching requests with an error from the server itself, for the error state. */
export async function refuseRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) =>
    route.fulfill({
      status: 429,
      headers: {
        'X-Server-Time': String(Date.now()),
        'Access-Control-Expose-Headers': 'X-Server-Time',
      },
      json: { code: 'rate_limited', message: 'Simulated refusal', retryAfterS: 120 },
    }),
  );
}
