import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Provider, useSelector } from 'react-redux';
import { CrashBoundary } from '@/components/CrashBoundary';
import { ParentSession } from '@/components/ParentSession';
import { PlainStack } from '@/components/PlainStack';
import { TextProvider } from '@/components/TextProvider';
import { WaitingLink } from '@/components/WaitingLink';
import { useAppFonts } from '@/hooks/useAppFonts';
import { createAppStore } from '@/store';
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
  return (
    <Provider store={store}>
      <TextProvider>
        <StatusBar style="dark" />
        <CrashBoundary>
          <Screens />
        </CrashBoundary>
      </TextProvider>
      <ParentSession />
    </Provider>
  );
}
