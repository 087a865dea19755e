import { Redirect, router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { LanguageButton } from '@/components/auth/LanguageButton';
import { Masthead } from '@/components/auth/Masthead';
import { OnwardRedirect } from '@/components/auth/OnwardRedirect';
import { Tutorial } from '@/components/auth/Tutorial';
import { Button, Screen, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { startSample } from '@/store/actions/session';
import { selectIsInside } from '@/store/slices/sessionSlice';

export default function Welcome() {
  const { t } = useText();
  const dispatch = useDispatch();
  const expired = useSelector((state) => state.session.status === 'expired');
  const isInside = useSelector(selectIsInside);
  if (isInside) return <OnwardRedirect />;
  if (expired) return <Redirect href="/auth/sign-in" />;

  return (
    <Screen
      centred
      footer={
        <>
          <Button title={t('auth.signIn')} onPress={() => router.push('/auth/sign-in')} />
          <Button variant="tinted" title={t('auth.trySample')} onPress={() => dispatch(startSample())} />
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
