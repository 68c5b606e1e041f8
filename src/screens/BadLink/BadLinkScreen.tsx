import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { NoticePanel } from '../../components/NoticePanel';
import { ScreenFrame } from '../../components/ScreenFrame';

export function BadLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <NoticePanel icon="unlink-outline" title={t('badLink.title')} message={t('badLink.advice')}>
        <ActionButton label={t('browse')} accent="lime" onPress={() => navigation.goBack()} />
      </NoticePanel>
    </ScreenFrame>
  );
}
