import { settleForm } from '@school-pickup/core/editor/amend';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectDaySource } from '@/store/selectors';
import { useEdit } from './useEditorForm';
import { useText } from './useText';

/**
 * Like `useEdit`, for a choice of child, date, kind or option: `choose(change, ...args)` calls
 * `change(form, ...args, source)`, and then brings a repeat and the saved values in line with it.
 */
export function useChoose() {
  const { wording } = useText();
  const store = useStore();
  const edit = useEdit();
  return useCallback(
    (change, ...args) => {
      const source = { ...selectDaySource(store.getState()), wording };
      edit((form) => settleForm(change(form, ...args, source), form, source));
    },
    [edit, store, wording],
  );
}
