import { readTypedField } from '@school-pickup/core/editor/fields';
import { EVERYONE, textOf } from '@school-pickup/core/editor/form';
import { unique } from '@school-pickup/core/lists';
import { checkReturn } from '@school-pickup/core/rules/item';
import { NoteField } from '@/components/fields/NoteField';
import { TimeField } from '@/components/fields/TimeField';
import { Card } from '@/components/ui';
import { useFormSelector } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { FormField } from './FormField';

function ReturnField(props) {
  const leaveText = useFormSelector((form) => textOf(form, 'leaveTime', EVERYONE));
  const { value: leaveTime } = readTypedField('leaveTime', leaveText, props.days);
  return (
    <FormField
      as={TimeField}
      field="returnTime"
      check={(returnTime) => checkReturn({ leaveTime, returnTime })}
      {...props}
    />
  );
}

/** The fields of a late arrival or a leave-and-return, which all the chosen children share. */
export function RequestFields({ kind, days }) {
  const { t } = useText();
  const zones = unique(unique(days.map(({ school }) => school)).map(useZoneNote()));
  const zone = zones.length > 1 ? t('editor.eachSchoolsTime') : zones[0];
  const shared = { groupId: EVERYONE, need: 'required', days };
  return (
    <Card className="gap-4">
      {kind === 'late' ? (
        <>
          <FormField as={TimeField} field="arriveTime" zone={zone} {...shared} />
          <FormField as={NoteField} field="reason" {...shared} />
        </>
      ) : (
        <>
          <FormField as={TimeField} field="leaveTime" zone={zone} {...shared} />
          <ReturnField zone={zone} {...shared} />
        </>
      )}
    </Card>
  );
}
