import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Coordinates } from '@/lib/geo';

import type { Rider } from './Rider';

export function submitRating(rider: Rider, point: Coordinates, score: number): Promise<void> {
  const fix = { lat: point.lat, lng: point.lng, accuracyM: 10, ageMs: 0 };
  return rider.request('POST', '/ratings', { id: randomUUID(), score, tags: [], fix, ageMs: 0 });
}

export function openRatings(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Ratings' }).click();
}

export function openRateLocation(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Rate where I am' }).click();
}

export async function sendScore(page: Page, score: number): Promise<void> {
  await page.getByRole('radio', { name: `${score},` }).click();
  await page.getByRole('button', { name: 'Send rating' }).click();
}
