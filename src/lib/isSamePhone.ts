import { extractDigits } from './validation';

/** ASCII, Arabic-Indic and Urdu digits each start at a code point that is a multiple of this. */
const DIGIT_BLOCK_SIZE = 16;

/** Whether `typedPhone`, in national or international form and any digits, is `e164Phone`. */
export function isSamePhone(typedPhone: string, e164Phone: string): boolean {
  const getSignificantDigits = (phone: string): string =>
    [...extractDigits(phone)]
      .map((digit) => digit.charCodeAt(0) % DIGIT_BLOCK_SIZE)
      .join('')
      .replace(/^0+/, '');
  const typedDigits = getSignificantDigits(typedPhone);
  return typedDigits !== '' && getSignificantDigits(e164Phone).endsWith(typedDigits);
}
