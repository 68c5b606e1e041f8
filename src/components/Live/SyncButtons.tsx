import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { delayForCue, findSyncCues, type SyncCue } from '../../../timing/live/syncCues';
import { isRacing } from '../../../timing/model/calendar';
import { LiveSession } from '../../services/LiveSession';
import { delayPanel } from '../../styles/live.styles';
import { formatDuration } from '../../utils/lapTime';
import { ActionButton } from '../ActionButton';
import { Words } from '../Words';

const REFRESH_MS = 500;

/** Newest first, since most TVs are less than a lap behind. */
function currentCues(): SyncCue[] {
  const feed = LiveSession.current?.undelayed;
  return feed ? findSyncCues(feed.copy.timeline.journal, isRacing(feed.copy.session.type), feed.edgeMs).reverse() : [];
}

/** One tap, at the moment that the TV shows something which the feed has already had, sets the delay. */
export function SyncButtons({ onSync }: { onSync: (delayS: number) => void }): ReactElement {
  const { t } = useTranslation('live');
  const [cues, setCues] = useState(currentCues);
  useEffect(() => {
    const timer = setInterval(() => setCues(currentCues()), REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  const describe = (cue: SyncCue): string => {
    if (cue.kind === 'lap') return t('cue.lap', { lap: cue.lap });
    return cue.kind === 'clock' ? t('cue.clock', { time: formatDuration(cue.remainingMs) }) : t(`cue.${cue.kind}`);
  };

  return (
    <>
      <Words tone="mist" style={delayPanel.prompt}>
        {t(cues.length > 0 ? 'cue.prompt' : 'cue.none')}
      </Words>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={delayPanel.cues}>
        {cues.map((cue) => (
          <ActionButton
            key={`${cue.kind} ${cue.offsetMs}`}
            testID={`sync-${cue.kind}`}
            outlined
            label={describe(cue)}
            onPress={() => onSync(delayForCue(cue, LiveSession.current?.undelayed?.edgeMs ?? cue.offsetMs))}
          />
        ))}
      </ScrollView>
    </>
  );
}
