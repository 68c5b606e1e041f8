import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { realmOf } from '../../../timing/live/realm';
import { useLiveMark } from '../../hooks/useLiveMark';
import { useSessionSource } from '../../hooks/useSessionFrame';
import { retryCalls } from '../../services/connection';
import { useLiveStore } from '../../store/useLiveStore';
import { openSignIn, useSubscriptionStore } from '../../store/useSubscriptionStore';
import { liveTray } from '../../styles/live.styles';
import { formatDuration } from '../../utils/lapTime';
import { Glyph, type GlyphName } from '../Glyph';
import { IconAction } from '../IconAction';
import { Words } from '../Words';
import { DelayPanel } from './DelayPanel';

interface StripProps {
  testID: string;
  icon: GlyphName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

function Strip({ testID, icon, title, detail, children }: StripProps): ReactElement {
  return (
    <View testID={testID} style={liveTray.strip}>
      <Glyph name={icon} size={18} tone="sky" />
      <View style={liveTray.words}>
        <Words role="alert" bold>
          {title}
        </Words>
        {detail !== undefined && (
          <Words size="caption" tone="mist">
            {detail}
          </Words>
        )}
      </View>
      {children}
    </View>
  );
}

function StaleStrip(): ReactElement {
  const { t } = useTranslation(['live', 'failures']);
  const link = useLiveStore((store) => store.link);
  const blocked = useLiveStore(({ hub }) => hub === 'addressBlocked');
  const age = useLiveStore(({ quietMs }) => formatDuration(quietMs));
  const cut = link !== 'open' && link !== 'connecting';
  const title = cut ? t(`link.${link}.title`) : blocked ? t('failures:addressBlocked.title') : t('stale.title');
  return (
    <Strip testID="live-stale" icon="cloud-offline-outline" title={title} detail={t('stale.age', { age })}>
      {cut && <IconAction icon="refresh" label={t('retryNow')} onPress={retryCalls} />}
    </Strip>
  );
}

function ExpiredStrip({ onSignIn }: { onSignIn: () => void }): ReactNode {
  const { t } = useTranslation(['live', 'common']);
  const [dismissed, setDismissed] = useState(false);
  if (dismissed) return null;
  return (
    <Strip testID="live-expired" icon="lock-closed-outline" title={t('lock.expired.title')}>
      <IconAction icon="log-in-outline" tone="sky" label={t('signIn')} onPress={onSignIn} />
      <IconAction icon="close" label={t('common:close')} onPress={() => setDismissed(true)} />
    </Strip>
  );
}

/** Says why a delayed viewer's timing, or only the cars, have yet to start. */
function WaitStrip(): ReactNode {
  const { t } = useTranslation('live');
  const awaited = useLiveStore(({ waitS }) => (waitS > 0 ? 'tv' : 'cars'));
  const seconds = useLiveStore(({ waitS, carsInS }) => waitS || carsInS);
  if (seconds === 0) return null;
  const detail = t(`waiting.${awaited}Advice`, { time: formatDuration(seconds * 1000) });
  return <Strip testID={`waiting-for-${awaited}`} icon="tv-outline" title={t('waiting.tv')} detail={detail} />;
}

/** Sits above the transport of a live session: what is wrong, and the TV delay's settings. */
export function LiveTray(): ReactElement {
  const { season } = useSessionSource();
  const mark = useLiveMark();
  const expired = useSubscriptionStore((store) => store.expired[realmOf(season)]);
  const delayPanelOpen = useLiveStore((store) => store.delayPanelOpen);
  return (
    <>
      {mark === 'stale' ? <StaleStrip /> : <WaitStrip />}
      {expired && <ExpiredStrip onSignIn={() => openSignIn(season)} />}
      {delayPanelOpen && mark !== 'ended' && <DelayPanel />}
    </>
  );
}
