import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { closeSignIn, useSubscriptionStore } from '../store/useSubscriptionStore';
import { SheetFrame } from './SignIn/SheetFrame';
import { SignInForm } from './SignIn/SignInForm';

export function SignInSheet(): ReactElement | null {
  const { t } = useTranslation('live');
  const realm = useSubscriptionStore((store) => store.signingIn);
  return (
    realm && (
      <SheetFrame label={t('signIn')} onClose={closeSignIn}>
        <SignInForm key={realm} realm={realm} />
      </SheetFrame>
    )
  );
}
