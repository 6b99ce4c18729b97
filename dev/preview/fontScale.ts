/** Simulates the phone's text size setting, which react-native-web does not implement. */
import { Dimensions, type TextProps } from 'react-native';

/** react-native-web gives `dir="auto"` to each text input and to each outermost text. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, select';
/** preview.css applies `--font-size` and `--line-height` to elements with this attribute. */
const SCALED_ATTRIBUTE = 'data-scaled';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

let fontScale = 1;

/** react-native-web drops the two scaling props, so they are read from React's tree. */
function getMaxScale(element: Element): number {
  const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  if (!fiber) throw new Error(`No React fiber on ${element.outerHTML}`);

  let owner = (fiber as Fiber).return;
  while (owner && typeof owner.type !== 'string') {
    const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    owner = owner.return;
  }
  return Infinity;
}

function scaleTexts(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute(SCALED_ATTRIBUTE));
  if (fontScale === 1) return;

  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, getMaxScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    const scaledLineHeight = lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', scaledLineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

const textObserver = new MutationObserver(scaleTexts);

// Subscribed before any component, so `useWindowDimensions` receives the changed object.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

export function getFontScale(): number {
  return fontScale;
}

export function setFontScale(nextFontScale: number): void {
  if (nextFontScale === fontScale) return;
  fontScale = nextFontScale;

  textObserver.disconnect();
  if (fontScale !== 1) {
    textObserver.observe(document.body, { subtree: true, childList: true, characterData: true });
  }
  scaleTexts();
  // The first `get` overwrites the dimensions, so it must precede the change event.
  Dimensions.get('window');
  // `Dimensions.set` throws in a browser; a resize is the only source of a change event.
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
