import { openDaysOf, daysOf } from '@school-pickup/core/editor/days';
import { isRequestKind } from '@school-pickup/core/rules/item';
import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ConnectionNotice } from '@/components/plans/Freshness';
import { Button, Columns, Screen } from '@/components/ui';
import { useFormShape } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { selectDaySource } from '@/store/selectors';
import { ApplyPreset } from './ApplyPreset';
import { ChildChips } from './ChildChips';
import { DatePicker } from './DatePicker';
import { DismissalFields } from './DismissalFields';
import { FillNotice } from './FillNotice';
import { KindChips } from './KindChips';
import { NoteFields } from './NoteFields';
import { PreviewStrip } from './PreviewStrip';
import { RequestFields } from './RequestFields';
import { DayNotices } from './DayNotices';

export function EditStep({ filled, onFilled, onReview }) {
  const { t, wording } = useText();
  const form = useFormShape();
  const source = useSelector(selectDaySource);
  const { family } = source;
  const days = useMemo(() => daysOf(form, source), [form, source]);
  const open = openDaysOf(days);

  return (
    <Screen
      wide
      title={t('editor.title')}
      subtitle={days.length > 0 && `${namesIn(wording, days)} · ${datesIn(wording, days)}`}
      footer={<Button title={t('editor.review')} icon="arrow-forward" onPress={onReview} />}
    >
      <ConnectionNotice offlineMessage={t('editor.offline')} />
      <Columns
        side={
          <>
            <ChildChips family={family} childIds={form.childIds} />
            <DatePicker form={form} source={source} />
          </>
        }
      >
        <DayNotices form={form} days={days} />
        {open.length > 0 && (
          <>
            <KindChips kind={form.kind} />
            <ApplyPreset onApplied={onFilled} />
          </>
        )}
        <FillNotice {...filled} />
        {form.kind === 'dismissal' && <DismissalFields form={form} family={family} days={days} />}
        {open.length > 0 && isRequestKind(form.kind) && <RequestFields kind={form.kind} days={open} />}
        {open.length > 0 && form.kind !== 'restore' && <NoteFields form={form} family={family} days={open} />}
        <PreviewStrip />
      </Columns>
    </Screen>
  );
}
