import { noteVersions } from '@school-pickup/core/editor/days';
import { emptyForm, hasEdits } from '@school-pickup/core/editor/form';
import { NO_ANSWERS } from '@school-pickup/core/review/answers';
import { fitsOneForm, formForItems } from '@school-pickup/core/review/formForItems';
import { useDeferredValue, useMemo, useState } from 'react';
import { Provider, shallowEqual, useStore } from 'react-redux';
import { EarlierSend } from '@/components/review/EarlierSend';
import { FormReview, ItemsReview } from '@/components/review/Reviews';
import { ResultStep } from '@/components/review/ResultStep';
import { LeaveDialog } from '@/components/ui';
import { FormContext, createFormStore, useEdit, useFormSelector, useFormStore } from '@/hooks/useEditorForm';
import { RESUMED_EDITOR } from '@/hooks/useEditorStart';
import { useKeepOnExpiry } from '@/hooks/useInterruption';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useText } from '@/hooks/useText';
import { discardSend } from '@/store/actions/drafts';
import { selectDaySource } from '@/store/selectors';
import { goBack } from '@/utils/navigation';
import { EditStep } from './EditStep';
import { CheckContext } from './FormField';

const EDITING = { step: 'edit', checked: true };

const sameEntries = (form, other) =>
  shallowEqual({ ...form, seenVersions: null }, { ...other, seenVersions: null });

/**
 * Asks before unsent edits are lost, and makes the system's Back go to the step before. It is apart from the
 * steps, so that the first keystroke, which makes the form unsent, redraws only this.
 */
function Guard({ view, draftForm, sending, onBack }) {
  const formStore = useFormStore();
  // A form that only repeats its drafts holds nothing to lose, and the school may even have it.
  const edited = useFormSelector((form) => hasEdits(form) && !sameEntries(form, draftForm));
  const onForm = view.step !== 'result' && !view.ready;

  useKeepOnExpiry(RESUMED_EDITOR, () => onForm && !sending && formStore.getState());

  const unsent = useDeferredValue(edited) && view.step === 'edit';
  const dialog = useLeaveGuard(unsent || Boolean(view.back), () => {
    if (view.back && !sending) onBack();
    return Boolean(view.back);
  });
  return <LeaveDialog {...dialog} />;
}

function Steps({ start, onClose }) {
  const { wording } = useText();
  const store = useStore();
  const edit = useEdit();
  const [view, setView] = useState(start.view ?? { step: 'edit' });
  const [filled, setFilled] = useState(start);
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [sending, setSending] = useState(false);
  // The send whose drafts are being edited or reviewed again, and the `form` that they filled.
  const [earlier, setEarlier] = useState(start.sendId ? start : null);
  const check = useMemo(() => ({ checked: view.checked, jump: view.jump }), [view]);

  function editItems(items, sendId) {
    const refilled = formForItems(items, { ...selectDaySource(store.getState()), wording });
    edit(() => refilled.form);
    setFilled(refilled);
    setEarlier({ sendId, form: refilled.form });
    setView(EDITING);
  }

  function reviewItems(ready, { back, answers: given = NO_ANSWERS }) {
    setAnswers(given);
    setEarlier(ready.purpose === 'resend' ? { sendId: back.sendId } : null);
    setView({ step: 'review', ready, back });
  }

  // Whatever of the earlier send was dropped or kept as it stood is no longer wanted.
  const settleEarlier = () => earlier && store.dispatch(discardSend(earlier.sendId));

  const stepBack = () => (view.back ? setView(view.back) : onClose());
  const notice = earlier && <EarlierSend sendId={earlier.sendId} />;
  const review = {
    notice,
    answers,
    onAnswers: setAnswers,
    onBack: stepBack,
    onSending: setSending,
    onSent(sendId, reviewed) {
      settleEarlier();
      setView({ step: 'result', sendId, reviewed });
    },
    onKeepAll() {
      settleEarlier();
      setView({ step: 'result', sendId: earlier?.sendId });
    },
  };
  const { step, ready } = view;
  const editable = ready?.purpose === 'resend' && fitsOneForm(ready.items);

  return (
    <CheckContext.Provider value={check}>
      {step === 'edit' && (
        <EditStep
          filled={filled}
          onFilled={setFilled}
          onReview={() => setView({ step: 'review', back: EDITING })}
        >
          {notice}
        </EditStep>
      )}
      {step === 'review' && !ready && (
        <FormReview {...review} onEdit={(id) => setView({ ...EDITING, jump: id && { id } })} />
      )}
      {step === 'review' && ready && (
        <ItemsReview
          {...review}
          ready={ready}
          onEdit={editable ? () => editItems(ready.items, earlier.sendId) : undefined}
        />
      )}
      {step === 'result' && (
        <ResultStep view={view} onEdit={editItems} onReview={reviewItems} onDone={onClose} />
      )}
      <Guard view={view} draftForm={earlier?.form} sending={sending} onBack={stepBack} />
    </CheckContext.Provider>
  );
}

/**
 * Edit, Review and the result. `start` holds any of the `form`, what could not be filled in, the `sendId` whose
 * drafts these are, and the first `view`: `{step, back}`, with `ready`-made items in place of the form's.
 */
export function ChangeEditor({ start, onClose = goBack }) {
  const store = useStore();
  const [formStore] = useState(() =>
    createFormStore(start.form ?? emptyForm(), (form) =>
      noteVersions(form, selectDaySource(store.getState())),
    ),
  );
  return (
    <Provider context={FormContext} store={formStore}>
      <Steps start={start} onClose={onClose} />
    </Provider>
  );
}
