import type { Direction } from '@/i18n/language';
import type { Script } from '@/theme/typography';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a phone number, time or Latin name in its own order inside right-to-left text. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Text in one script gets that script; mixed or unknown (null) text follows the language. */
export function getScript(text: string | null, direction: Direction): Script {
  if (text !== null && !/[\u0600-\u06FF]/.test(text)) {
    return 'latin';
  }
  if (text !== null && !/[a-z]/i.test(text)) {
    return 'arabic';
  }
  return direction === 'rtl' ? 'arabic' : 'latin';
}
