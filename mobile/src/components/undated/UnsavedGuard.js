import { differs } from '@school-pickup/core/editor/undated';
import { LeaveDialog } from '@/components/ui';
import { useFormSelector } from '@/hooks/useEditorForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

/** Asks before leaving a form that is not as it started, or that a link filled in. */
export function UnsavedGuard({ start, saved }) {
  const edited = useFormSelector((form) => differs(form, start.form));
  return <LeaveDialog {...useLeaveGuard(!saved && (edited || Boolean(start.prefilled)))} />;
}
