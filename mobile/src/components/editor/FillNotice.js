import { describeFormError } from '@school-pickup/core/wording/formErrors';
import { useRef } from 'react';
import { Banner, Box } from '@/components/ui';
import { useReveal } from '@/hooks/useReveal';
import { useText } from '@/hooks/useText';

/** What a link, preset or draft asked for that could not be put into the form. */
export function FillNotice({ problems = [], skipped = [] }) {
  const { t, wording } = useText();
  const ref = useRef(null);
  // A preset can be applied from anywhere down the screen.
  useReveal(ref, { focusRequest: skipped.length > 0 && skipped, focusRef: null });
  const lines = [
    ...problems.map((code) => wording.problem({ code })),
    ...skipped.map(({ field, error }) => {
      const sentence = describeFormError(wording, error);
      // A sentence about the option already says so.
      return field === 'optionId' ? sentence : `${wording.t(`field.${field}.label`)}: ${sentence}`;
    }),
  ];
  return lines.length ? (
    <Box ref={ref}>
      <Banner alert tone="warning" title={t('editor.notFilled')} lines={lines} />
    </Box>
  ) : null;
}
