import { unfilledValues } from '@school-pickup/core/editor/amend';
import { isTimeField } from '@school-pickup/core/rules/fields';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Text } from '@/components/ui';
import { useFormSelector } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';

/** Names the saved values that a field will replace, where they differ and so none could be filled in. */
export const ReplacedValues = memo(function ReplacedValues({ field, days }) {
  const { t, wording } = useText();
  const values = useFormSelector((form) => unfilledValues(form, field, days), shallowEqual);
  if (!values.length) return null;
  const shown = values.map((value) => (isTimeField(field) ? wording.time(value) : `“${value}”`));
  return (
    <Text variant="secondary" className="text-amber-800">
      {t('field.replaces', { values: wording.list(shown) })}
    </Text>
  );
});
