import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Provider, useSelector } from 'react-redux';
import { CrashBoundary } from '@/components/CrashBoundary';
import { PlainStack } from '@/components/PlainStack';
import { TextProvider } from '@/components/TextProvider';
import { WaitingLink } from '@/components/WaitingLink';
import { useAppFonts } from '@/hooks/useAppFonts';
import { createAppStore, runStore } from '@/store';
import '@/utils/browserExit';

function Screens() {
  const fontsReady = useAppFonts();
  const started = useSelector((state) => state.session.status !== 'starting');
  if (!fontsReady || !started) return null;
  return (
    <>
      <PlainStack />
      <WaitingLink />
    </>
  );
}

export default function App() {
  const [store] = useState(createAppStore);
  useEffect(() => runStore(store), [store]);
  return (
    <Provider store={store}>
      <TextProvider>
        <StatusBar style="dark" />
        <CrashBoundary>
          <Screens />
        </CrashBoundary>
      </TextProvider>
    </Provider>
  );
}
