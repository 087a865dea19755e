import { describeIssue } from '@school-pickup/core/wording/issues';
import { Banner } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** What a link, preset or draft asked for that could not be put into the form. */
export function FillNotice({ faults = [], skipped = [] }) {
  const { t, wording } = useText();
  const lines = [
    ...faults.map((code) => wording.problem({ code })),
    ...skipped.map(({ field, issue }) => `${t(`field.${field}`)}: ${describeIssue(wording, issue)}`),
  ];
  return lines.length ? <Banner alert tone="warning" title={t('editor.notFilled')} lines={lines} /> : null;
}
