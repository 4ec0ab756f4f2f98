import { Dimensions, type TextProps } from 'react-native';

// react-native-web has no font scale, so this module applies one to the DOM as a phone would.

const TEXT_SELECTOR = '[dir], input, textarea';
const SCALED_ATTRIBUTE = 'data-font-scaled';
/** How many components can lie between a DOM element and the Text or TextInput that drew it. */
const MAX_OWNER_DEPTH = 4;

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

let currentFontScale = 1;

/** The scaling props never reach the DOM, so they are read from React's tree. */
function getMaxScale(element: Element): number {
  const [, ownFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let fiber: Fiber | null | undefined = ownFiber;
  for (let depth = 0; fiber && depth <= MAX_OWNER_DEPTH; depth++, fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTexts() {
  document.querySelectorAll(`[${SCALED_ATTRIBUTE}]`).forEach((element) => {
    element.removeAttribute(SCALED_ATTRIBUTE);
  });
  if (currentFontScale === 1) return;

  // All sizes are read first, because a nested text inherits the scaled size of its parent.
  const selector = `:is(${TEXT_SELECTOR}), :is(${TEXT_SELECTOR}) > span`;
  const texts = [...document.body.querySelectorAll<HTMLElement>(selector)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const root = element.closest(TEXT_SELECTOR) ?? element;
    const scale = Math.min(currentFontScale, getMaxScale(element), getMaxScale(root));
    return { element, fontSize, lineHeight, scale };
  });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

const textObserver = new MutationObserver(scaleTexts);

// This listener is added before the app's, which therefore see the corrected value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** Scales all text, and `useWindowDimensions().fontScale`, as the phone's text size setting does. */
export function setFontScale(fontScale: number) {
  if (fontScale === currentFontScale) return;
  currentFontScale = fontScale;
  // A stored scale other than 1 makes react-native-web report a change on the next resize event.
  Dimensions.get('window').fontScale = 0;
  visualViewport?.dispatchEvent(new Event('resize'));
  scaleTexts();
  if (fontScale === 1) textObserver.disconnect();
  else textObserver.observe(document.body, { childList: true, subtree: true });
}
