import { Dimensions, type TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

// react-native-web gives every Text a class that starts with `css-text`.
const TEXT_SELECTOR = ':is([class*="css-text"], input, textarea):not(.system-ui *, [data-font-scaled])';

/** Emulates the phone's text size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}

function scaleNewText(fontScale: number): void {
  // All sizes are read before any is written, because nested text inherits its size.
  const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const parentText = element.parentElement?.closest('[class*="css-text"]');
    const isInherited = parentText ? getComputedStyle(parentText).fontSize === fontSize : false;
    return { element, fontSize, lineHeight, isInherited };
  });

  for (const { element, fontSize, lineHeight, isInherited } of measurements) {
    element.dataset.fontScaled = '';
    if (isInherited) continue;
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** react-native-web drops the scaling props, so they are read from the component that rendered `element`. */
function getMaxFontScale(element: HTMLElement): number {
  const elementFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let fiber = elementFiber ?? null; fiber !== null; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}
