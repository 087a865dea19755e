import { Redirect, router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { LanguageButton } from '@/components/auth/LanguageButton';
import { Masthead } from '@/components/auth/Masthead';
import { OnwardRedirect } from '@/components/auth/OnwardRedirect';
import { Tutorial } from '@/components/auth/Tutorial';
import { Banner, Button, Screen, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { startSample } from '@/store/actions/session';
import { selectIsInside } from '@/store/slices/sessionSlice';

export default function Welcome() {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const expired = useSelector((state) => state.session.status === 'expired');
  const isInside = useSelector(selectIsInside);
  const sample = useAction(() => dispatch(startSample()));
  if (isInside) return <OnwardRedirect />;
  if (expired) return <Redirect href="/auth/sign-in" />;

  return (
    <Screen
      centred
      footer={
        <>
          {sample.error && <Banner alert tone="warning" message={explain(sample.error)} />}
          <Button title={t('auth.signIn')} onPress={() => router.push('/auth/sign-in')} />
          <Button variant="tinted" title={t('auth.trySample')} busy={sample.busy} onPress={sample.run} />
        </>
      }
    >
      <Masthead />
      <Tutorial />
      <Text variant="secondary" className="text-center">
        {t('auth.independent')}
      </Text>
      <LanguageButton />
    </Screen>
  );
}
