import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LanguageButton } from '@/components/auth/LanguageButton';
import { SignInForm } from '@/components/auth/SignInForm';
import { Banner, EmptyState, Screen } from '@/components/ui';
import { useLoad } from '@/hooks/useLoad';
import { useText } from '@/hooks/useText';
import { isRelayed, signInToOffice } from '@/store/office/session';

export function OfficeSignIn() {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const { status, email } = useSelector((state) => state.session);
  const { value: relayed } = useLoad(useCallback(() => dispatch(isRelayed()), [dispatch]));
  return (
    <Screen title={t('office.title')} subtitle="School Pickup" onBack={null} actions={<LanguageButton />}>
      {status === 'expired' && <Banner alert tone="warning" title={explain({ code: 'session_expired' })} />}
      {relayed ? (
        <EmptyState icon="git-network-outline" title={explain({ code: 'office_unavailable' })} />
      ) : (
        <SignInForm firstEmail={email} onSignIn={(...typed) => dispatch(signInToOffice(...typed))} />
      )}
    </Screen>
  );
}
