import { describeFormError } from '@school-pickup/core/wording/formErrors';
import { Banner } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** What a link, preset or draft asked for that could not be put into the form. */
export function FillNotice({ problems = [], skipped = [] }) {
  const { t, wording } = useText();
  const lines = [
    ...problems.map((code) => wording.problem({ code })),
    ...skipped.map(
      ({ field, error }) => `${wording.t(`field.${field}.label`)}: ${describeFormError(wording, error)}`,
    ),
  ];
  return lines.length ? <Banner alert tone="warning" title={t('editor.notFilled')} lines={lines} /> : null;
}
