import { FIELDS } from '@school-pickup/core/rules/fields';
import { NAME_LIMIT, NOTE_LIMIT } from '@school-pickup/core/rules/text';
import { spelledOut } from '@school-pickup/core/wording/describe';
import { memo } from 'react';
import { Chip, Field, Text, Wrap } from '@/components/ui';
import { useRecent } from '@/hooks/useRecent';
import { useText } from '@/hooks/useText';
import { useTypedField } from '@/hooks/useTypedField';

const ONE_LINE = { autoCorrect: false, autoComplete: 'off', enterKeyHint: 'done' };

// No input has a maxLength: a number or name that was cut short could be somebody else's.
const TYPES = {
  code: { input: { ...ONE_LINE, icon: 'car-outline', autoCapitalize: 'characters' }, spelled: true },
  name: { input: { ...ONE_LINE, icon: 'person-outline', autoCapitalize: 'words' }, max: NAME_LIMIT },
  text: { input: { icon: 'chatbubble-outline', multiline: true }, max: NOTE_LIMIT },
};

const EarlierValues = memo(function EarlierValues({ field, schoolId, spelled, onPick }) {
  const { t } = useText();
  const values = useRecent(field, schoolId);
  if (!values.length) return null;
  return (
    <Wrap>
      <Text variant="secondary">{t('field.usedBefore')}</Text>
      {values.map((value) => (
        <Chip
          key={value}
          title={value}
          aria-label={[t('field.useEarlier', { value }), spelled && spelledOut(value)]
            .filter(Boolean)
            .join(': ')}
          onPress={() => onPick(value)}
        />
      ))}
    </Wrap>
  );
});

/** A code, a name or free text. What is typed is never altered. See useTypedField for the props. */
export function TextField(props) {
  const { field, days, onChangeText } = props;
  const { t } = useText();
  const { value, repair, fieldProps } = useTypedField(props);
  const { input, spelled, max } = TYPES[FIELDS[field].type];
  const readBack = (shown) => spelled && value && t(`field.reading.${field}`, { value: shown(value) });
  return (
    <Field
      {...fieldProps}
      {...input}
      hint={t(`field.hint.${field}`, { max })}
      reading={readBack(String)}
      spokenReading={readBack(spelledOut)}
    >
      {props.children}
      {repair ? (
        <Wrap>
          <Chip
            icon="color-wand-outline"
            title={t('field.use', { value: repair })}
            onPress={() => onChangeText(repair)}
          />
        </Wrap>
      ) : null}
      {FIELDS[field].remembered && (
        <EarlierValues field={field} schoolId={days[0].school.id} spelled={spelled} onPick={onChangeText} />
      )}
    </Field>
  );
}
