import { differs } from '@school-pickup/core/editor/undated';
import { LeaveDialog } from '@/components/ui';
import { useFormSelector, useFormStore } from '@/hooks/useEditorForm';
import { useKeepOnExpiry } from '@/hooks/useInterruption';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

/** Guards a form that is not as it started, or that a link filled in. `href` reopens its screen. */
export function UnsavedGuard({ start, saved, href }) {
  const formStore = useFormStore();
  const edited = useFormSelector((form) => differs(form, start.form));
  const unsaved = !saved && (edited || Boolean(start.prefilled));
  useKeepOnExpiry(href, () => unsaved && formStore.getState());
  return <LeaveDialog {...useLeaveGuard(unsaved)} />;
}
