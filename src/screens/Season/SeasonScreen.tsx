import type { SeasonStackProps } from '../../types/routes';

export function SeasonScreen(_props: SeasonStackProps<'Season'>): null {
  return null;
}
