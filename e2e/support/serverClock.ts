import type { DevServer } from './DevServer';

const DAY_MS = 86_400_000;
/** 6:20 pm in Karachi. The next bus at Nursery is the P1 to Tower, scheduled for 6:27 pm. */
const EVENING_UTC_MS = (13 * 60 + 20) * 60_000;

async function getServerNowMs(server: DevServer): Promise<number> {
  const response = await fetch(`${server.url}/v1/cities`);
  await response.body?.cancel();
  return Number(response.headers.get('X-Server-Time'));
}

export async function advanceClockTo(server: DevServer, timeMs: number): Promise<void> {
  await server.advanceClock((timeMs - (await getServerNowMs(server))) / 1000);
}

/** The sample timetable repeats daily, so every run that starts here sees the same buses. */
export async function advanceClockToEvening(server: DevServer): Promise<void> {
  const elapsedMs = ((await getServerNowMs(server)) - EVENING_UTC_MS) % DAY_MS;
  await server.advanceClock((DAY_MS - elapsedMs) / 1000);
  // Imports the realtime feeds of the new time at once.
  await server.configureSimulator({});
}
