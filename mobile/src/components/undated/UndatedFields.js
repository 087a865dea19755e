import { EVERYONE } from '@school-pickup/core/editor/form';
import { subjectOf } from '@school-pickup/core/editor/undated';
import { fieldsOf } from '@school-pickup/core/rules/fields';
import { FormField, GroupFields } from '@/components/editor/FormField';
import { OptionChoice } from '@/components/editor/OptionChoice';
import { Card, Section } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** The editor's fields for the form's kind, checked on weekday `days`. Other props are OptionChoice's. */
export function UndatedFields({ form, family, days, ...props }) {
  const { t, wording } = useText();
  const { school, groupId, option } = subjectOf(form, family);
  const needs = fieldsOf(form.kind, option);
  return (
    <>
      {form.kind === 'dismissal' ? (
        <Section title={t('editor.kinds.dismissal')} subtitle={school.name}>
          <OptionChoice
            key={school.id}
            label={wording.t('field.optionId.label')}
            {...{ family, groupId, days }}
            {...props}
          />
        </Section>
      ) : (
        <GroupFields needs={needs} groupId={EVERYONE} days={days} />
      )}
      <Card>
        <FormField field="note" need={needs.note} groupId={EVERYONE} days={days} />
      </Card>
    </>
  );
}
