import { useState } from 'react';
import { Provider } from 'react-redux';
import { FormContext, createFormStore } from '@/hooks/useEditorForm';

/** Holds a routine's or preset's form for the editor's own fields. */
export function UndatedForm({ form, children }) {
  const [store] = useState(() => createFormStore(form));
  return (
    <Provider context={FormContext} store={store}>
      {children}
    </Provider>
  );
}
