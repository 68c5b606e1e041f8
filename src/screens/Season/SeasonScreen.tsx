import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SeasonId } from '../../../timing/model/calendar';
import type { StandingKind } from '../../../timing/results/model';
import { TitleBand } from '../../components/common/TitleBand';
import { UnderlineTabs } from '../../components/common/UnderlineTabs';
import { NoticePanel } from '../../components/NoticePanel';
import { RefreshablePage } from '../../components/RefreshablePage';
import { Remark } from '../../components/Remark';
import { useHomeSeason } from '../../hooks/useHomeSeason';
import { useSeason, useStandings } from '../../hooks/useSeason';
import { season as styles } from '../../styles/season.styles';
import type { SeasonStackProps } from '../../types/routes';
import { LastSeasonLink } from './LastSeasonLink';
import { LatestSessionCard } from './LatestSessionCard';
import { MeetingList } from './MeetingList';
import { NextSessionCard } from './NextSessionCard';
import { SeasonToolbar } from './SeasonToolbar';
import { StandingsPanel } from './Standings/StandingsPanel';
import { TopThreeCard } from './Standings/TopThreeCard';

type Section = 'calendar' | StandingKind;

const TABLES: Section[] = ['driver', 'constructor'];
const SECTIONS: Section[] = ['calendar', ...TABLES];

interface Props {
  year: SeasonId;
  onYear: (year: SeasonId) => void;
  onMeeting: (meetingKey: number, year?: SeasonId) => void;
}

function SeasonPage({ year, onYear, onMeeting }: Props): ReactElement {
  const { t } = useTranslation('season');
  const season = useSeason(year);
  const standings = useStandings(year);
  const [section, setSection] = useState<Section>('calendar');
  const kind = section === 'calendar' ? 'driver' : section;

  const tabs = (sections: Section[], value: Section): ReactElement => (
    <UnderlineTabs
      label={t('sections.label')}
      options={sections.map((name) => ({ value: name, label: t(`sections.${name}`), testID: `section-${name}` }))}
      value={value}
      onChange={setSection}
    />
  );
  const next = season.data && (
    <>
      <NextSessionCard year={year} season={season.data} onMeeting={onMeeting} />
      <LatestSessionCard year={year} season={season.data} />
    </>
  );
  const meetings = (
    <>
      {standings.lastYear !== null && <LastSeasonLink year={standings.lastYear} onYear={onYear} />}
      <MeetingList query={season} onMeeting={onMeeting} onDemo={() => onYear('demo')} />
    </>
  );
  const tables = <StandingsPanel key={year} query={standings} kind={kind} />;

  return (
    <>
      <TitleBand title={year === 'demo' ? t('demoTitle') : t('title', { year })} />
      <RefreshablePage testID="season-screen" onRefresh={() => Promise.all([season.refresh(), standings.refresh()])}>
        {({ wide, refreshing, refresh }) => (
          <>
            <SeasonToolbar year={year} onYear={onYear} refreshing={refreshing} onRefresh={refresh} />
            {year === 'demo' && <Remark testID="demo-remark" icon="flask-outline" text={t('demoRemark')} />}
            {wide ? (
              <View style={styles.columns}>
                <View style={styles.column}>
                  {next}
                  {meetings}
                </View>
                <View style={styles.column}>
                  {tabs(TABLES, kind)}
                  {tables}
                </View>
              </View>
            ) : (
              <>
                {tabs(SECTIONS, section)}
                {section === 'calendar' ? (
                  <>
                    {next}
                    <TopThreeCard query={standings} onOpen={() => setSection('driver')} />
                    {meetings}
                  </>
                ) : (
                  tables
                )}
              </>
            )}
          </>
        )}
      </RefreshablePage>
    </>
  );
}

export function SeasonScreen({ route, navigation }: SeasonStackProps<'Season'>): ReactElement {
  const { t } = useTranslation();
  const home = useHomeSeason();
  const year = route.params?.year ?? home;
  const openMeeting = useCallback(
    (meetingKey: number, itsYear = year!) => navigation.navigate('GrandPrix', { year: itsYear, meetingKey }),
    [navigation, year],
  );
  if (year === null) return <NoticePanel busy title={t('loading')} />;
  return <SeasonPage year={year} onYear={(chosen) => navigation.setParams({ year: chosen })} onMeeting={openMeeting} />;
}
