import type { Direction } from '@/i18n/language';
import type { Script } from '@/theme/typography';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06FF]/;

/**
 * Keeps a value in its own order inside right-to-left text. The direction is explicit, because a
 * first-strong isolate would lay out an Urdu phrase that starts with a Latin name left-to-right.
 */
export function isolateText(text: string): string {
  const isolate = ARABIC_SCRIPT_PATTERN.test(text) ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE;
  return `${isolate}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Text in one script gets that script; mixed or unknown (null) text follows the language. */
export function getScript(text: string | null, direction: Direction): Script {
  if (text !== null && !ARABIC_SCRIPT_PATTERN.test(text)) {
    return 'latin';
  }
  if (text !== null && !/[a-z]/i.test(text)) {
    return 'arabic';
  }
  return direction === 'rtl' ? 'arabic' : 'latin';
}
