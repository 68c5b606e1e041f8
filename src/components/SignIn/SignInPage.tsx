import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Networking, useWindowDimensions, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { signInSheet } from '../../styles/live.styles';
import { belongsToSignIn } from '../../utils/signInHosts';
import { ActionButton } from '../ActionButton';
import { NoticePanel } from '../NoticePanel';

export interface SignInPageProps {
  url: string;
  standIn: boolean;
  onCookie: (cookie: string) => void;
}

const SHARE_OF_WINDOW = 0.55;

/** The only script that we add to the page. It hands over the cookie that holds the token, whatever its name, and nothing typed. */
const WATCH_COOKIE = `(function () {
  var sent;
  setInterval(function () {
    var cookie = document.cookie.split('; ').find(function (one) { return /subscriptionToken.{1,20}eyJ/.test(one); });
    if (cookie && cookie !== sent) window.ReactNativeWebView.postMessage((sent = cookie));
  }, 400);
})(); true;`;

/** The sign-in page in a private web view, which forgets everything when the sheet closes. */
export function SignInPage({ url, onCookie }: SignInPageProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const { height } = useWindowDimensions();
  const [failed, setFailed] = useState(false);
  // On Android a private web view only begins empty: its cookies, the token among them, would stay on disk.
  useEffect(() => () => Networking.clearCookies(() => {}), []);

  return (
    <View style={[signInSheet.page, { height: height * SHARE_OF_WINDOW }]}>
      {failed ? (
        <NoticePanel compact icon="cloud-offline-outline" title={t('sheet.pageFailed')}>
          <ActionButton outlined label={t('common:retry')} onPress={() => setFailed(false)} />
        </NoticePanel>
      ) : (
        <WebView
          testID="sign-in-page"
          source={{ uri: url }}
          incognito
          nestedScrollEnabled
          startInLoadingState
          // Whatever this list leaves out would be handed to other apps; the check below refuses it instead.
          originWhitelist={['*']}
          // The page's bot check lives in frames of other hosts.
          onShouldStartLoadWithRequest={(load) => load.isTopFrame === false || belongsToSignIn(load.url, url)}
          onOpenWindow={() => {}}
          injectedJavaScript={WATCH_COOKIE}
          onMessage={({ nativeEvent }) => belongsToSignIn(nativeEvent.url, url) && onCookie(nativeEvent.data)}
          onError={() => setFailed(true)}
        />
      )}
    </View>
  );
}
