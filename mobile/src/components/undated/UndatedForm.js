import { useState } from 'react';
import { Provider } from 'react-redux';
import { FormContext, createFormStore } from '@/hooks/useEditorForm';
import { useKeptForm } from '@/hooks/useInterruption';

/** Holds a routine's or preset's form for the editor's own fields. `href` is as UnsavedGuard's. */
export function UndatedForm({ form, href, children }) {
  const kept = useKeptForm(href);
  const [store] = useState(() => createFormStore(kept ?? form));
  return (
    <Provider context={FormContext} store={store}>
      {children}
    </Provider>
  );
}
