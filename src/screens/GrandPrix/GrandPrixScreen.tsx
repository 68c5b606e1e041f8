import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findMeeting } from '../../../timing/model/calendar';
import { classificationSchema } from '../../../timing/results/model';
import { TitleBand } from '../../components/common/TitleBand';
import { FailureNotice } from '../../components/FailureNotice';
import { NoticePanel } from '../../components/NoticePanel';
import { RefreshablePage } from '../../components/RefreshablePage';
import { Words } from '../../components/Words';
import { useRelayQuery } from '../../hooks/useRelayQuery';
import { useSeason } from '../../hooks/useSeason';
import { useWording } from '../../hooks/useWording';
import { season as styles } from '../../styles/season.styles';
import type { SeasonStackProps } from '../../types/routes';
import { meetingDays } from '../../utils/calendarDays';
import { SessionResult } from './SessionResult';
import { SessionSlot } from './SessionSlot';

export function GrandPrixScreen({ route, navigation }: SeasonStackProps<'GrandPrix'>): ReactElement {
  const { year, meetingKey } = route.params;
  const { t } = useTranslation(['grandPrix', 'season']);
  const wording = useWording();
  const season = useSeason(year);
  const [chosenStart, setChosenStart] = useState<string | null>(null);
  const meeting = findMeeting(season.data?.meetings ?? [], meetingKey);
  const sessions = meeting?.sessions ?? [];
  const chosen =
    sessions.find(({ start }) => start === chosenStart) ??
    sessions.findLast(({ status }) => status === 'archived') ??
    sessions[0];
  const resultPath = chosen?.status === 'archived' ? `/api/seasons/${year}/sessions/${chosen.key}/result` : null;
  const result = useRelayQuery(resultPath, classificationSchema);
  const title = meeting && wording.meetingName(meeting.name);
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  if (!meeting) {
    const settled = season.data && !season.data.pending && !season.fetching;
    const code = season.failure ?? season.data?.failure?.code ?? (settled ? 'unknown' : null);
    if (code) return <FailureNotice code={code} accent="lime" onRetry={season.refresh} />;
    return <NoticePanel busy title={t('season:loading')} />;
  }

  const whereAndWhen = [
    year === 'demo' ? t('season:demoTitle') : year,
    meeting.round && t('season:round', { round: meeting.round }),
    wording.circuit(meeting.circuitName),
    wording.country(meeting.country),
    meetingDays(meeting, wording),
  ];
  return (
    <>
      <TitleBand title={wording.meetingName(meeting.name)} />
      <RefreshablePage
        testID="grand-prix-screen"
        onRefresh={() => Promise.all([season.refresh(), resultPath && result.refresh()])}
      >
        {({ wide }) => (
          <>
            <Words tone="mist" style={styles.centred}>
              {[...new Set(whereAndWhen)].filter(Boolean).join('\u00a0· ')}
            </Words>
            {chosen ? (
              <View style={wide ? styles.columns : styles.stack}>
                <View style={wide && styles.grow}>
                  {sessions.map((session, at) => (
                    <SessionSlot
                      key={session.key}
                      year={year}
                      session={session}
                      first={at === 0}
                      last={at === sessions.length - 1}
                      chosen={session === chosen}
                      onChoose={setChosenStart}
                    />
                  ))}
                </View>
                <View style={wide ? styles.column : styles.stack}>
                  <SessionResult session={chosen} query={result} />
                </View>
              </View>
            ) : (
              <NoticePanel icon="time-outline" title={t('unconfirmed.title')} message={t('unconfirmed.advice')} />
            )}
          </>
        )}
      </RefreshablePage>
    </>
  );
}
