// These functions run in the page, so they can refer to nothing outside their own bodies.

/** Returns the accessible names of the controls that are under 44 pt in either dimension. */
export function findSmallTargets(): string[] {
  const controls = document.querySelectorAll(
    'input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab], [role=slider]',
  );
  return Array.from(controls)
    .filter((control) => {
      // The whole row of a switch toggles it.
      const target = control.closest('[data-testid=switch-row]') ?? control;
      const { width, height } = target.getBoundingClientRect();
      return (
        target.checkVisibility({ visibilityProperty: true }) &&
        Math.round(Math.min(width, height)) < 44
      );
    })
    .map((control) => control.getAttribute('aria-label') ?? control.outerHTML);
}

/** Returns the texts that spill out of an enclosing box, whether it clips them or not. */
export function findOverflowingTexts(): string[] {
  function isOverflowing(text: Element): boolean {
    if (text.scrollWidth > text.clientWidth + 1) {
      return true;
    }
    const rect = text.getBoundingClientRect();
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (overflowX === 'auto' || overflowY === 'auto') {
        return false;
      }
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const overflow = Math.max(
        left - rect.left,
        rect.right - right,
        top - rect.top,
        rect.bottom - bottom,
      );
      if (display !== 'contents' && overflow > 1) {
        return true;
      }
    }
    return false;
  }

  // react-native-web renders each Text with this attribute.
  return Array.from(document.querySelectorAll('div[dir=auto], h1[dir=auto]'))
    .filter(
      (text) =>
        text.checkVisibility({ visibilityProperty: true }) &&
        text.ariaHidden !== 'true' &&
        text.textContent !== '',
    )
    .filter(isOverflowing)
    .map((text) => text.textContent);
}
