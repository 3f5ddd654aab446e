import type { Phone } from '../support/phone';

const MIN_TARGET_SIZE = 44;

/** Words that extend past the phone's edges or wrap in the middle. */
export const findTextOverflows = (phone: Phone) =>
  phone.page.locator('#root').evaluate((root) => {
    const { left, right } = root.getBoundingClientRect();
    const defects: string[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      // An email address can be longer than any line.
      if (!node.parentElement.checkVisibility() || node.textContent.includes('@')) continue;
      for (const match of node.textContent.matchAll(/[\p{L}\p{N}]+/gu)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const bounds = range.getBoundingClientRect();
        if (bounds.left < left || bounds.right > right) defects.push(`"${match[0]}" is off screen`);
        if (range.getClientRects().length > 1) defects.push(`"${match[0]}" is split across lines`);
      }
    }
    return [...new Set(defects)];
  });

export const findSmallTargets = (phone: Phone) =>
  phone.app
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) => `"${ariaLabel}" is ${offsetWidth}x${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
