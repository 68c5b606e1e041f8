import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Season, SeasonId } from '../../../timing/model/calendar';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useWatch } from '../../hooks/useWatch';
import { useWording } from '../../hooks/useWording';
import { season as styles } from '../../styles/season.styles';

/** Replays the session most likely to have been missed, in one tap and without passing its result. */
export function LatestSessionCard({ year, season }: { year: SeasonId; season: Season }): ReactElement | null {
  const { t } = useTranslation('season');
  const wording = useWording();
  const watch = useWatch();
  const session = season.meetings.flatMap(({ sessions }) => sessions).findLast(({ status }) => status === 'archived');
  if (!session) return null;
  const place = wording.circuit(session.circuitName) || wording.meetingName(session.meetingName);
  return (
    <Card style={styles.flushCard}>
      <Touch
        testID="latest-session"
        onPress={() => watch({ mode: 'replay', year, sessionKey: session.key })}
        style={[styles.cardBody, styles.row]}
      >
        <View style={styles.grow}>
          <Words size="caption" tone="ash" caps bold>
            {t('latest')}
          </Words>
          <Words size="body" bold>{`${place} · ${wording.sessionName(session.name)}`}</Words>
        </View>
        <View style={styles.playTile}>
          <Glyph name="play" tone="night" />
        </View>
      </Touch>
    </Card>
  );
}
