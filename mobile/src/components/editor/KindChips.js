import { CHANGE_KINDS } from '@school-pickup/core/rules/item';
import { memo } from 'react';
import { ChipGroup } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';

/** Restoring the usual plan starts from Day Detail, so it is listed only while it is the kind. */
export const KindChips = memo(function KindChips({ kind }) {
  const { t } = useText();
  const edit = useEdit();
  const kinds = CHANGE_KINDS.filter((other) => other !== 'restore' || other === kind);
  return (
    <ChipGroup
      label={t('editor.kind')}
      choices={kinds.map((value) => ({ value, title: t(`editor.kinds.${value}`) }))}
      value={kind}
      onChange={(next) => edit((form) => ({ ...form, kind: next }))}
    />
  );
});
