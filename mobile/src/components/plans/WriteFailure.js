import { needsTheSchool } from '@school-pickup/core/rules/deadline';
import { Banner } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { mayHaveSaved } from '@/store/actions/checkedWrite';
import { CallButton } from './CallButton';

/** The `error` of a checked write. `title` says that it was not done, so it is used only when that is known. */
export function WriteFailure({ error, title, school }) {
  const { t, explain } = useText();
  if (!error) return null;
  const undecided = mayHaveSaved(error);
  return (
    <Banner
      alert
      tone={undecided ? 'warning' : 'danger'}
      title={undecided ? t('draft.unknown') : title}
      message={explain(error)}
    >
      {school?.phone && (undecided || needsTheSchool(error.code)) && <CallButton school={school} />}
    </Banner>
  );
}
