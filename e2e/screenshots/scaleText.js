/**
 * Runs in the browser. Enlarges text as a phone's text size setting does. react-native-web drops
 * `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from React's component tree.
 */
function scaleText(textScale) {
  const scaledElements = new WeakSet();

  function findScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    // The walk ends at the next host element, so it covers the components of this text only.
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, textScale);
    }
    return textScale;
  }

  function isUnscaledText(element) {
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    return (hasText || element.matches('input, textarea')) && !scaledElements.has(element);
  }

  function scaleNewElements() {
    const elements = [...document.querySelectorAll('body :not(svg *, script, style)')];
    // Every size is read before any is written, because nested text inherits.
    const measurements = elements.filter(isUnscaledText).map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, sizes: { 'font-size': fontSize, 'line-height': lineHeight } };
    });
    for (const { element, sizes } of measurements) {
      scaledElements.add(element);
      for (const [property, size] of Object.entries(sizes)) {
        element.style.setProperty(
          property,
          `${parseFloat(size) * findScale(element)}px`,
          'important',
        );
      }
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

module.exports = { scaleText };
