import type { SeasonStackProps } from '../../types/routes';

export function GrandPrixScreen(_props: SeasonStackProps<'GrandPrix'>): null {
  return null;
}
