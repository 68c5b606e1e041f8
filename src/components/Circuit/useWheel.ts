import type { RefObject } from 'react';
import type { FlatPoint } from '../../../timing/circuit/layout';

/** Phones have no wheel: see the web twin. */
export const useWheel: (view: RefObject<unknown>, onZoom: (factor: number, at: FlatPoint) => void) => void = () => {};
