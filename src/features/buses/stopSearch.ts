import { getDistanceM, type Coordinates } from '@/lib/geo';
import type { Stop, StopList } from '@/services/api/transit';

import { toSearchWords } from './searchText';

interface SearchText {
  words: string[];
  /** The words without spaces, since people write "Lal Kothi" as "Lalkothi" too. */
  joined: string;
}

export interface SearchEntry {
  stop: Stop;
  /** The name and its translations. */
  names: SearchText[];
  routeNames: string[];
}

type Matcher = (entry: SearchEntry, query: SearchText) => boolean;

/** From the best kind of match to the weakest. */
const MATCHERS: Matcher[] = [
  ({ names }, query) => names.some(({ joined }) => joined.startsWith(query.joined)),
  ({ names }, query) =>
    names.some(({ words }) => query.words.every((word) => words.includes(word))),
  ({ names }, query) =>
    names.some(({ words }) =>
      query.words.every((prefix) => words.some((word) => word.startsWith(prefix))),
    ),
  ({ routeNames }, query) => routeNames.includes(query.joined),
  ({ names }, query) => names.some(({ joined }) => joined.includes(query.joined)),
];

function toSearchText(text: string): SearchText {
  const words = toSearchWords(text);
  return { words, joined: words.join('') };
}

export function buildSearchIndex({ stops, routes }: StopList): SearchEntry[] {
  const routeNameById = new Map(
    routes.map(({ id, shortName }) => [id, toSearchText(shortName).joined]),
  );
  return stops.map((stop) => ({
    stop,
    names: [stop.name, ...Object.values(stop.nameTranslations)].map(toSearchText),
    routeNames: stop.routeIds.flatMap((routeId) => routeNameById.get(routeId) ?? []),
  }));
}

/** Finds stops by name or route. Equal matches are ordered by distance, else by name. */
export function searchStops(
  index: SearchEntry[],
  queryText: string,
  position: Coordinates | null,
): Stop[] {
  const query = toSearchText(queryText);
  if (query.joined === '') return [];

  const matches = index.flatMap((entry) => {
    const { stop } = entry;
    const rank = MATCHERS.findIndex((isMatch) => isMatch(entry, query));
    return rank < 0 ? [] : { stop, rank, distanceM: position ? getDistanceM(position, stop) : 0 };
  });
  // Compares code units: on Hermes, every localeCompare is a call into the platform.
  const compareNames = (first: Stop, second: Stop): number =>
    Number(first.name > second.name) - Number(first.name < second.name);

  return matches
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.distanceM - second.distanceM ||
        compareNames(first.stop, second.stop),
    )
    .map(({ stop }) => stop);
}
