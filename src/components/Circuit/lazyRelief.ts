import { lazy, type ComponentType } from 'react';
import type { CircuitViewProps } from '../../types/map';

/**
 * three is fetched only when the 3D view first opens.
 * React remembers a failed load, so each new attempt needs a new component.
 */
export const lazyRelief = (): ComponentType<CircuitViewProps> => lazy(() => import('./CircuitRelief'));
