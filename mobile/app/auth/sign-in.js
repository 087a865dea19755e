import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OnwardRedirect } from '@/components/auth/OnwardRedirect';
import { SignInForm } from '@/components/auth/SignInForm';
import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { Banner, Button, Screen, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { signIn, switchAccount } from '@/store/actions/session';
import { savedPlansViewed, selectIsInside } from '@/store/slices/sessionSlice';
import { goBack } from '@/utils/navigation';

export default function SignIn() {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const expired = useSelector((state) => state.session.status === 'expired');
  const email = useSelector((state) => state.session.email);
  const hasPlans = useSelector((state) => Boolean(state.plans.family));
  const unconfirmed = useSelector((state) => state.drafts.length);
  const isInside = useSelector(selectIsInside);
  const [forgetting, setForgetting] = useState(false);
  const [forgotten, setForgotten] = useState(false);
  if (isInside) return <OnwardRedirect />;

  function forget() {
    dispatch(switchAccount());
    setForgetting(false);
    setForgotten(true);
  }

  return (
    <Screen
      title={t('auth.signIn')}
      subtitle={t('auth.signInSubtitle')}
      onBack={expired ? null : () => goBack('/auth/welcome')}
    >
      {expired && (
        <Banner
          alert
          tone="warning"
          title={explain({ code: 'session_expired' })}
          message={unconfirmed > 0 && t('auth.unconfirmed', { count: unconfirmed })}
        >
          {hasPlans && (
            <Button
              small
              variant="outline"
              title={t('auth.viewSaved')}
              onPress={() => dispatch(savedPlansViewed(true))}
            />
          )}
          <Button small variant="outline" title={t('auth.forget')} onPress={() => setForgetting(true)} />
        </Banner>
      )}
      <SignOutDialog
        visible={forgetting}
        title={t('account.forgetQuestion')}
        confirmTitle={t('auth.forget')}
        onCancel={() => setForgetting(false)}
        onConfirm={forget}
      />
      {/* A new form, so that the removed account's email goes too. */}
      <SignInForm key={forgotten} firstEmail={email} onSignIn={(...typed) => dispatch(signIn(...typed))} />
      <Text variant="secondary" className="text-center">
        {t('auth.independent')}
      </Text>
    </Screen>
  );
}
