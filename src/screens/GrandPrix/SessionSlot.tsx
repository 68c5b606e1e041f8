import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SeasonId, Session, SessionStatus } from '../../../timing/model/calendar';
import { ActionButton } from '../../components/ActionButton';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useWatch } from '../../hooks/useWatch';
import { useWording } from '../../hooks/useWording';
import { season as styles } from '../../styles/season.styles';
import { table } from '../../styles/standings.styles';
import { SESSION_TIME } from '../../utils/calendarDays';

export const STATUS_ICONS: Record<SessionStatus, GlyphName> = {
  upcoming: 'time-outline',
  live: 'radio-button-on',
  finalising: 'hourglass-outline',
  archived: 'checkmark-circle',
  unavailable: 'close-circle-outline',
};

interface Props {
  year: SeasonId;
  session: Session;
  first: boolean;
  last: boolean;
  chosen: boolean;
  onChoose: (start: string) => void;
}

/** One session on the weekend's rail. */
export const SessionSlot = memo(function SessionSlot({
  year,
  session,
  first,
  last,
  chosen,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation(['grandPrix', 'common']);
  const wording = useWording();
  const watch = useWatch();
  const { key, status } = session;
  const name = wording.sessionName(session.name);
  const action = status === 'live' ? t('common:live') : t('replay');

  return (
    <View testID={`session-${key}`} style={styles.slot}>
      <View style={styles.rail}>
        <View style={[styles.railLine, first && styles.railEnd]} />
        <Glyph name={STATUS_ICONS[status]} size={20} tone={chosen ? 'lime' : 'ash'} />
        <View style={[styles.railLine, last && styles.railEnd]} />
      </View>
      <View style={[styles.slotCard, chosen && styles.chosen]}>
        <Touch
          testID={`choose-${key}`}
          aria-expanded={chosen}
          onPress={() => onChoose(session.start)}
          style={styles.slotText}
        >
          <Words size="body" bold tone={status === 'unavailable' ? 'ash' : 'chalk'}>
            {name}
          </Words>
          <View style={table.facts}>
            <Words size="caption" tone="mist">
              {wording.date(session.start, SESSION_TIME)}
            </Words>
            <Words testID="session-status" size="caption" tone="ash">
              {t(`status.${status}`)}
            </Words>
          </View>
        </Touch>
        {(status === 'archived' || status === 'live') && (
          <ActionButton
            testID={status === 'live' ? 'live' : `replay-${key}`}
            accent="lime"
            outlined={status === 'archived' && !chosen}
            icon={status === 'live' ? 'radio-outline' : 'play'}
            label={action}
            aria-label={t('common:labelled', { label: action, value: name })}
            onPress={() => watch(status === 'live' ? { mode: 'live' } : { mode: 'replay', year, sessionKey: key })}
            style={styles.slotAction}
          />
        )}
      </View>
    </View>
  );
});
