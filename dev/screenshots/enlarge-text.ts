interface TextScalingProps {
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

interface Fiber {
  memoizedProps: TextScalingProps | null;
  return: Fiber | null;
}

/**
 * Runs in the page, so it can use nothing outside its own body. A browser has no system text size, and
 * react-native-web drops the text scaling props, so this reads them from React's tree and applies them as a phone does.
 */
export function enlargeText(fontScale: number): void {
  function getScalingProps(element: HTMLElement): TextScalingProps {
    let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] ?? null;
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea');
  const texts = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: Number.parseFloat(fontSize), lineHeight: Number.parseFloat(lineHeight) };
  });

  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, getScalingProps(element).maxFontSizeMultiplier ?? fontScale);
    Object.assign(element.style, { fontSize: `${fontSize * scale}px`, lineHeight: `${lineHeight * scale}px` });
  }
  for (const element of elements) {
    if (getScalingProps(element).adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      const fitScale = (element.clientWidth - 1) / element.scrollWidth;
      element.style.fontSize = `${Number.parseFloat(element.style.fontSize) * fitScale}px`;
    }
  }
}
