import * as WebBrowser from 'expo-web-browser';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SIGN_IN_COOKIE } from '../../../timing/live/token';
import { ActionButton } from '../ActionButton';
import { Words } from '../Words';
import type { SignInPageProps } from './SignInPage';

// In the window that a sign-in page sent back here, this tells the opener, which closes it.
WebBrowser.maybeCompleteAuthSession();

const RETURN_PATH = '/settings';

/** A page that returns here leaves the token in a cookie, never in the address. The cookie is deleted as it is read. */
function takeCookie(): string | undefined {
  const cookie = document.cookie.split('; ').find((one) => one.startsWith(`${SIGN_IN_COOKIE}=`));
  document.cookie = `${SIGN_IN_COOKIE}=; Path=/; Max-Age=0`;
  return cookie;
}

/** Browsers let no page embed or read the sport's, so it opens in a window of its own. */
export function SignInPage({ url, standIn, onCookie }: SignInPageProps): ReactElement {
  const { t } = useTranslation('live');
  const [blocked, setBlocked] = useState(false);
  useEffect(() => () => WebBrowser.dismissAuthSession(), []);

  async function open(): Promise<void> {
    const returnUrl = location.origin + RETURN_PATH;
    // Given no `state`, the library makes one with Web Crypto, which a plain-HTTP address lacks.
    const address = standIn ? `${url}&${new URLSearchParams({ redirect_uri: returnUrl, state: 'sign-in' })}` : url;
    setBlocked(false);
    await WebBrowser.openAuthSessionAsync(address, returnUrl).catch(({ code }: { code?: string }) =>
      setBlocked(code === 'ERR_WEB_BROWSER_BLOCKED'),
    );
    const cookie = takeCookie();
    if (cookie) onCookie(cookie);
  }

  return (
    <>
      <ActionButton
        testID="open-sign-in-page"
        icon="open-outline"
        label={t(standIn ? 'sheet.openDemoPage' : 'sheet.openPage')}
        onPress={() => void open()}
      />
      {blocked && (
        <Words role="alert" tone="stop">
          {t('sheet.blocked')}
        </Words>
      )}
      {!standIn && <Words tone="mist">{t('sheet.copySteps', { cookie: SIGN_IN_COOKIE })}</Words>}
    </>
  );
}
