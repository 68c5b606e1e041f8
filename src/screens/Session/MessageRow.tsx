import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { RaceControlMessage } from '../../../timing/model/session';
import { messageKind, type MessageKind } from '../../../timing/raceControl/messageKind';
import { readMessage } from '../../../timing/raceControl/parseMessage';
import { Figure } from '../../components/Figure';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { wordMessage } from '../../i18n/messageWording';
import { raceControl as styles } from '../../styles/raceControl.styles';
import { palette, type Tone } from '../../styles/tokens';
import { CircuitTime } from './CircuitTime';

const FEED_LANGUAGE = 'en';

/** What governs the whole track is filled, so that it stands out from the routine. */
const LOOKS: Record<MessageKind, { tone: Tone; icon: GlyphName; filled?: boolean }> = {
  green: { tone: 'personalBest', icon: 'flag', filled: true },
  clear: { tone: 'personalBest', icon: 'checkmark' },
  yellow: { tone: 'caution', icon: 'flag', filled: true },
  doubleYellow: { tone: 'caution', icon: 'flag', filled: true },
  slippery: { tone: 'caution', icon: 'warning' },
  red: { tone: 'stop', icon: 'flag', filled: true },
  blue: { tone: 'sky', icon: 'flag' },
  chequered: { tone: 'chalk', icon: 'flag', filled: true },
  safetyCar: { tone: 'safetyCar', icon: 'car-sport', filled: true },
  virtualSafetyCar: { tone: 'safetyCar', icon: 'car-sport', filled: true },
  penalty: { tone: 'chalk', icon: 'stopwatch', filled: true },
  stewards: { tone: 'mist', icon: 'search' },
  notice: { tone: 'ash', icon: 'information' },
};

export const MessageRow = memo(function MessageRow({ message }: { message: RaceControlMessage }) {
  const { t, i18n } = useTranslation('raceControl');
  const { t: translateMessage } = useTranslation('messages');
  const [withOriginal, setWithOriginal] = useState(false);
  const kind = messageKind(message);
  const { tone, icon, filled } = LOOKS[kind];
  const sentence = wordMessage(readMessage(message), translateMessage);
  const translated = sentence !== null && i18n.resolvedLanguage !== FEED_LANGUAGE;
  // Screen readers spell out capitals, and would read English with the app's accent.
  const spoken = Platform.select<object>({
    web: { lang: FEED_LANGUAGE },
    default: translated || sentence === null ? { accessibilityLanguage: FEED_LANGUAGE } : { 'aria-label': sentence },
  });

  const content = (
    <>
      <View style={styles.rail}>
        <View style={styles.railLine} />
        <View style={[styles.node, { borderColor: palette[tone] }, filled && { backgroundColor: palette[tone] }]}>
          <Glyph name={icon} size={16} tone={filled ? 'night' : tone} />
        </View>
      </View>
      <View style={[styles.card, filled && { borderColor: palette[tone] }]}>
        <View style={styles.heading}>
          <Words size="caption" tone={tone} bold caps style={styles.kind}>
            {t(`kind.${kind}`)}
          </Words>
          <View style={styles.heading}>
            {translated && <Glyph name="language" size={14} tone={withOriginal ? 'sky' : 'ash'} />}
            {message.lap !== null && (
              <Figure size="caption" tone="mist">
                {t('lap', { lap: message.lap })}
              </Figure>
            )}
            <CircuitTime at={message.at} />
          </View>
        </View>
        {translated && <Words testID="message-translation">{sentence}</Words>}
        {(!translated || withOriginal) && (
          <Words
            testID="message-original"
            {...spoken}
            size={translated ? 'caption' : 'detail'}
            tone={translated ? 'ash' : 'chalk'}
          >
            {message.text.trim()}
          </Words>
        )}
      </View>
    </>
  );

  return translated ? (
    <Touch
      testID={`message-${kind}`}
      aria-expanded={withOriginal}
      accessibilityHint={t('original')}
      onPress={() => setWithOriginal(!withOriginal)}
      style={styles.row}
    >
      {content}
    </Touch>
  ) : (
    <View testID={`message-${kind}`} style={styles.row}>
      {content}
    </View>
  );
});
