import { daysOf } from '@school-pickup/core/editor/days';
import { EVERYONE } from '@school-pickup/core/editor/form';
import { fieldsOf } from '@school-pickup/core/rules/fields';
import { checkDay, isRequestKind } from '@school-pickup/core/rules/item';
import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { DatePicker } from '@/components/dates/DatePicker';
import { ConnectionNotice } from '@/components/plans/Freshness';
import { Box, Button, Columns, Screen } from '@/components/ui';
import { useFormShape } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { selectDaySource } from '@/store/selectors';
import { ApplyPreset } from './ApplyPreset';
import { ChildChips } from './ChildChips';
import { DayFacts } from './DayFacts';
import { DayNotices } from './DayNotices';
import { DismissalFields } from './DismissalFields';
import { FillNotice } from './FillNotice';
import { GroupFields } from './FormField';
import { KindTabs } from './KindTabs';
import { NoteFields } from './NoteFields';
import { PreviewStrip } from './PreviewStrip';

/** The form's `days`, and those that are `open`. They keep their identity while options are chosen. */
function useDays({ kind, childIds, dates, leftOut, repeat }, source) {
  return useMemo(() => {
    const days = daysOf({ kind, childIds, dates, leftOut, repeat }, source);
    return { days, open: days.filter((day) => !checkDay(kind, day)) };
  }, [kind, childIds, dates, leftOut, repeat, source]);
}

/** `filled` says what a link or preset could not fill in. Children are notices for the top of the screen. */
export function EditStep({ filled, onFilled, onReview, children }) {
  const { t, wording } = useText();
  const form = useFormShape();
  const source = useSelector(selectDaySource);
  const { days, open } = useDays(form, source);
  const { family } = source;
  const { kind, childIds, dates, repeat, leftOut, splitSchoolIds } = form;
  const when = dates.length > 1 ? t('dates.count', { count: dates.length }) : datesIn(wording, days);
  const reviewTitle = days.length > 1 ? t('editor.reviewAll', { count: days.length }) : t('editor.review');

  return (
    <Screen
      wide
      title={t(isRequestKind(kind) ? 'editor.requestTitle' : 'editor.title')}
      subtitle={days.length > 0 && `${namesIn(wording, days)} · ${when}`}
      actions={<ApplyPreset onApplied={onFilled} />}
      footer={<Button title={reviewTitle} icon="arrow-forward" onPress={onReview} />}
    >
      {children}
      <ConnectionNotice offlineMessage={t('editor.offline')} />
      <FillNotice {...filled} />
      <Columns
        side={
          <Box className="-mb-1.5 -mt-1 gap-2">
            <ChildChips family={family} childIds={childIds} />
            <DatePicker {...{ family, childIds, dates, repeat, days }} />
            <DayFacts kind={kind} days={open} />
          </Box>
        }
      >
        <Box className="gap-3">
          <KindTabs kind={kind} />
          <DayNotices {...{ family, kind, days, leftOut }} />
          {kind === 'dismissal' && <DismissalFields {...{ family, childIds, splitSchoolIds }} days={open} />}
          {open.length > 0 && isRequestKind(kind) && (
            <GroupFields needs={fieldsOf(kind)} groupId={EVERYONE} days={open} />
          )}
          {open.length > 0 && fieldsOf(kind).note && <NoteFields family={family} days={open} />}
          {open.length > 0 && <PreviewStrip family={family} days={open} />}
        </Box>
      </Columns>
    </Screen>
  );
}
