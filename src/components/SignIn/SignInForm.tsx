import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Realm } from '../../../timing/live/realm';
import { SIGN_IN_COOKIE } from '../../../timing/live/token';
import { useSignIn } from '../../hooks/useSignIn';
import { closeSignIn } from '../../store/useSubscriptionStore';
import { frame } from '../../styles/frame.styles';
import { signInSheet } from '../../styles/live.styles';
import { settings } from '../../styles/settings.styles';
import { ActionButton } from '../ActionButton';
import { IconAction } from '../IconAction';
import { Spinner } from '../Spinner';
import { Words } from '../Words';
import { SheetField } from './SheetFrame';
import { SignInPage } from './SignInPage';

export function SignInForm({ realm }: { realm: Realm }): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const { pageUrl, standIn, fault, submit, clearFault } = useSignIn(realm);
  const [pasted, setPasted] = useState('');
  const sendPasted = () => void submit(pasted);

  return (
    <View testID="sign-in-sheet" style={signInSheet.form}>
      <View style={signInSheet.line}>
        <Words role="heading" size="title" bold style={frame.fill}>
          {t(standIn ? 'sheet.demoTitle' : 'sheet.title')}
        </Words>
        <IconAction testID="sign-in-cancel" icon="close" label={t('sheet.cancel')} onPress={closeSignIn} />
      </View>
      <Words tone="mist">{t(standIn ? 'sheet.demoIntro' : 'sheet.intro')}</Words>
      {pageUrl ? (
        <SignInPage url={pageUrl} standIn={standIn} onCookie={(cookie) => void submit(cookie)} />
      ) : (
        <Spinner />
      )}

      <View style={settings.field}>
        <Words size="caption" tone="ash" bold>
          {t('sheet.pasteLabel', { cookie: SIGN_IN_COOKIE })}
        </Words>
        <View style={signInSheet.line}>
          <SheetField
            testID="token-field"
            aria-label={t('sheet.pasteLabel', { cookie: SIGN_IN_COOKIE })}
            value={pasted}
            onChangeText={(text) => {
              setPasted(text);
              clearFault();
            }}
            onSubmitEditing={sendPasted}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            style={[settings.input, signInSheet.field]}
          />
          <ActionButton testID="use-token" outlined label={t('sheet.usePasted')} onPress={sendPasted} />
        </View>
        {fault && (
          <Words role="alert" testID="token-fault" tone="stop">
            {t(`fault.${fault}`, { cookie: SIGN_IN_COOKIE })}
          </Words>
        )}
      </View>
    </View>
  );
}
