import { Redirect, router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { Masthead } from '@/components/auth/Masthead';
import { Tutorial } from '@/components/auth/Tutorial';
import { Button, Screen, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { startSample } from '@/store/actions/session';
import { settingsChanged } from '@/store/slices/settingsSlice';

export default function Welcome() {
  const { t, wording } = useText();
  const dispatch = useDispatch();
  const expired = useSelector((state) => state.session.status === 'expired');
  if (expired) return <Redirect href="/auth/sign-in" />;

  const otherLanguage = wording.language === 'en' ? 'es' : 'en';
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
      <Button
        small
        variant="ghost"
        icon="language-outline"
        title={t('auth.otherLanguage')}
        onPress={() => dispatch(settingsChanged({ language: otherLanguage }))}
      />
    </Screen>
  );
}
