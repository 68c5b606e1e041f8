import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '../../components/Figure';
import { TeamStripe } from '../../components/TeamStripe';
import { useWording } from '../../hooks/useWording';
import { season as styles } from '../../styles/season.styles';

interface Props {
  drivers: { code: string; fullName: string; teamColour: string; points?: number }[];
  testID?: string;
}

/** A podium, or the head of the standings, as three ruled cells. */
export function TopThree({ drivers, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  return (
    <View testID={testID} style={styles.cells}>
      {drivers.map(({ code, fullName, teamColour, points }, place) => {
        const score = points === undefined ? null : wording.number(points);
        const value = score ? `${fullName}, ${score}` : fullName;
        return (
          <View
            key={code}
            role="img"
            aria-label={t('labelled', { label: wording.ordinal(place + 1), value })}
            style={[styles.podiumCell, place > 0 && styles.ruledLeft]}
          >
            <Figure tone="ash">{place + 1}</Figure>
            <TeamStripe colour={teamColour} style={styles.podiumStripe} />
            <View>
              <Figure size="body" bold>
                {code}
              </Figure>
              {score !== null && <Figure tone="mist">{score}</Figure>}
            </View>
          </View>
        );
      })}
    </View>
  );
}
