import { hasEdits, keepOnly } from '@school-pickup/core/editor/form';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { Provider } from 'react-redux';
import { LeaveDialog } from '@/components/ui';
import { FormContext, createFormStore, useEdit, useFormSelector, useFormStore } from '@/hooks/useEditorForm';
import { RESUMED_EDITOR } from '@/hooks/useEditorStart';
import { useKeepOnExpiry } from '@/hooks/useInterruption';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { EditStep } from './EditStep';
import { CheckContext } from './FormField';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

/** Apart from the steps, so that the first keystroke, which makes the form unsent, redraws only this. */
function Guard({ step, sendingRef, onEdit }) {
  const formStore = useFormStore();
  const edited = useFormSelector(hasEdits);
  const reviewing = useFormSelector((form) => form.kind !== 'restore') && step === 'review';
  const unsent = edited && step !== 'result';

  useKeepOnExpiry(RESUMED_EDITOR, () => unsent && !sendingRef.current && formStore.getState());

  const dialog = useLeaveGuard(useDeferredValue(unsent || reviewing) && step !== 'result', () => {
    if (reviewing && !sendingRef.current) onEdit();
    return reviewing;
  });
  return <LeaveDialog {...dialog} />;
}

function Steps({ start }) {
  const edit = useEdit();
  const [view, setView] = useState({ step: start.review ? 'review' : 'edit', checked: start.review });
  const [filled, setFilled] = useState(start);
  const sendingRef = useRef(false);
  const check = useMemo(() => ({ checked: view.checked, jump: view.jump }), [view]);
  const backToEdit = (fieldId) => setView({ step: 'edit', checked: true, jump: fieldId && { id: fieldId } });

  return (
    <CheckContext.Provider value={check}>
      {view.step === 'edit' && (
        <EditStep filled={filled} onFilled={setFilled} onReview={() => setView({ step: 'review' })} />
      )}
      {view.step === 'review' && (
        <ReviewStep
          onEdit={backToEdit}
          onSending={(sending) => (sendingRef.current = sending)}
          onSent={(rows) => setView({ step: 'result', rows })}
        />
      )}
      {view.step === 'result' && (
        <ResultStep
          rows={view.rows}
          onRetry={(rows) => {
            edit(keepOnly, rows);
            setFilled({});
            backToEdit();
          }}
        />
      )}
      <Guard step={view.step} sendingRef={sendingRef} onEdit={backToEdit} />
    </CheckContext.Provider>
  );
}

/** Edit, Review and the result. `start` is the `form`, what could not be filled in, and whether to `review`. */
export function ChangeEditor({ start }) {
  const [formStore] = useState(() => createFormStore(start.form));
  return (
    <Provider context={FormContext} store={formStore}>
      <Steps start={start} />
    </Provider>
  );
}
