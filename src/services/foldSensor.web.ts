import type { Fold } from '../types/fold';

const FOLDED = '(device-posture: folded)';
// Turning the hinge can leave the window's size as it was, so `resize` alone would miss it.
const QUERIES = [FOLDED, '(horizontal-viewport-segments: 2)', '(vertical-viewport-segments: 2)'];

function readFold(): Fold | null {
  const bent = matchMedia(FOLDED).matches;
  const [first, second] = (window as { viewport?: { segments: DOMRect[] | null } }).viewport?.segments ?? [];
  if (first && second) {
    return second.left > first.left
      ? { axis: 'vertical', offset: first.right, thickness: second.left - first.right, bent }
      : { axis: 'horizontal', offset: first.bottom, thickness: second.top - first.bottom, bent };
  }
  if (!bent) return null;
  // A browser that tells the posture but not where the fold is: it halves the longer side.
  const axis = innerWidth > innerHeight ? 'vertical' : 'horizontal';
  return { axis, offset: Math.max(innerWidth, innerHeight) / 2, thickness: 0, bent };
}

export function watchFold(onChange: (fold: Fold | null) => void): () => void {
  const report = () => onChange(readFold());
  const queries = QUERIES.map((query) => matchMedia(query));
  for (const query of queries) query.addEventListener('change', report);
  addEventListener('resize', report);
  report();
  return () => {
    for (const query of queries) query.removeEventListener('change', report);
    removeEventListener('resize', report);
  };
}
