import type { Page } from '@playwright/test';

/** The texts on screen that are cut short, broken inside a word, or drawn past the edge of what holds them. */
export function clippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clipped: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent!;
      const holder = node.parentElement!;
      const shown = holder.checkVisibility({ opacityProperty: true, visibilityProperty: true });
      if (!/[\p{L}\d]/u.test(text) || !shown || holder.closest('svg, [inert], [aria-hidden=true]')) continue;

      const range = document.createRange();
      range.selectNodeContents(node);
      const { left, right, bottom } = range.getBoundingClientRect();
      if (left >= innerWidth || right <= 0) continue;
      let cut = false;
      for (let box: Element | null = holder; box && !cut; box = box.parentElement) {
        const { overflowX, webkitLineClamp } = getComputedStyle(box);
        if (/auto|scroll/.test(overflowX)) break;
        if (overflowX === 'visible' && box !== document.body) continue;
        const edges = box.getBoundingClientRect();
        cut = left < edges.left - 1 || right > edges.right + (box === holder ? 0.1 : 1);
        cut ||= webkitLineClamp !== 'none' && bottom > edges.bottom + 4;
      }
      for (const word of text.matchAll(/\p{L}{4,}/gu)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        cut ||= new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
      }
      if (cut) clipped.push(text);
    }
    return clipped;
  });
}
