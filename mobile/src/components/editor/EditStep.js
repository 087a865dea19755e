import { openSlotsOf, slotsOf } from '@school-pickup/core/editor/slots';
import { isRequestKind } from '@school-pickup/core/rules/item';
import { datesIn, namesIn } from '@school-pickup/core/wording/issues';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ConnectionNotice } from '@/components/plans/Freshness';
import { BelowTheFold, Button, Columns, Screen } from '@/components/ui';
import { useFormShape } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { selectFamily, selectMinute } from '@/store/selectors';
import { ApplyPreset } from './ApplyPreset';
import { ChildChips } from './ChildChips';
import { DatePicker } from './DatePicker';
import { DismissalFields } from './DismissalFields';
import { FillNotice } from './FillNotice';
import { KindChips } from './KindChips';
import { NoteFields } from './NoteFields';
import { PreviewStrip } from './PreviewStrip';
import { RequestFields } from './RequestFields';
import { SlotNotices } from './SlotNotices';

export function EditStep({ filled, onFilled, onReview }) {
  const { t, wording } = useText();
  const form = useFormShape();
  const family = useSelector(selectFamily);
  const now = useSelector(selectMinute);
  const slots = useMemo(() => slotsOf(form, family, now), [form, family, now]);
  const open = openSlotsOf(slots);

  return (
    <Screen
      wide
      title={t('editor.title')}
      subtitle={slots.length > 0 && `${namesIn(wording, slots)} · ${datesIn(wording, slots)}`}
      footer={<Button title={t('editor.review')} icon="arrow-forward" onPress={onReview} />}
    >
      <ConnectionNotice offlineMessage={t('editor.offline')} />
      <Columns
        side={
          <>
            <ChildChips family={family} childIds={form.childIds} />
            <DatePicker form={form} family={family} now={now} />
          </>
        }
      >
        <SlotNotices form={form} slots={slots} />
        {open.length > 0 && (
          <>
            <KindChips kind={form.kind} />
            <ApplyPreset onApplied={onFilled} />
          </>
        )}
        <FillNotice {...filled} />
        {form.kind === 'dismissal' && <DismissalFields form={form} family={family} slots={slots} />}
        {open.length > 0 && isRequestKind(form.kind) && <RequestFields kind={form.kind} slots={open} />}
        <BelowTheFold when={form.kind === 'dismissal' && !Object.keys(form.choices).length}>
          {open.length > 0 && form.kind !== 'restore' && (
            <NoteFields form={form} family={family} slots={open} />
          )}
          <PreviewStrip />
        </BelowTheFold>
      </Columns>
    </Screen>
  );
}
