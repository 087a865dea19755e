import { OFFICE_TEXTS } from '@school-pickup/core/languages/school';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Provider, useSelector } from 'react-redux';
import { CrashBoundary } from '@/components/CrashBoundary';
import { PlainStack } from '@/components/PlainStack';
import { TextProvider } from '@/components/TextProvider';
import { createAppStore } from '@/store';
import { officeSlice } from '@/store/office/officeSlice';
import { runOffice } from '@/store/office/session';
import { i18n } from '@/services/texts.service';
import { ChildPage } from './ChildPage';
import { Desk } from './Desk';
import { OfficeSignIn } from './OfficeSignIn';
import { PhonedChange } from './PhonedChange';
import { PRINT_STYLE } from './printStyle';

for (const [language, texts] of Object.entries(OFFICE_TEXTS))
  i18n.addResourceBundle(language, 'translation', texts, true);

/** The office has a store of its own, with the parents' slices in it for their editor. It lives in memory. */
function Layout() {
  const [store] = useState(() => createAppStore(officeSlice));
  // "Forgot password" opens on top of the office, and the parent's store then has the connection.
  const inFront = useIsFocused();
  useEffect(() => (inFront ? runOffice(store) : undefined), [store, inFront]);
  return (
    <Provider store={store}>
      <TextProvider>
        <style>{PRINT_STYLE}</style>
        <CrashBoundary>
          <PlainStack />
        </CrashBoundary>
      </TextProvider>
    </Provider>
  );
}

const signedIn = (Page) =>
  function SignedIn() {
    const status = useSelector((state) => state.session.status);
    if (status === 'starting') return null;
    return status === 'active' ? <Page /> : <OfficeSignIn />;
  };

export const PARTS = {
  layout: Layout,
  desk: signedIn(Desk),
  child: signedIn(ChildPage),
  change: signedIn(PhonedChange),
};
