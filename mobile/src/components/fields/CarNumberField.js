import { spelledOut } from '@school-pickup/core/wording/describe';
import { memo } from 'react';
import { Chip, Field, Text, Wrap } from '@/components/ui';
import { useRecent } from '@/hooks/useRecent';
import { useText } from '@/hooks/useText';
import { useTypedField } from '@/hooks/useTypedField';

const RecentNumbers = memo(function RecentNumbers({ schoolId, onPick }) {
  const { t } = useText();
  const { carNumbers } = useRecent(schoolId);
  if (!carNumbers.length) return null;
  return (
    <Wrap>
      <Text variant="secondary">{t('field.usedBefore')}</Text>
      {carNumbers.map((number) => (
        <Chip
          key={number}
          title={number}
          aria-label={t('field.useEarlier', { value: spelledOut(number), number })}
          onPress={() => onPick(number)}
        />
      ))}
    </Wrap>
  );
});

/** What is typed is never altered: no maxLength and no change of case. See useTypedField for the props. */
export function CarNumberField({ schoolId, ...props }) {
  const { t } = useText();
  const { value, repair, fieldProps } = useTypedField(props);
  return (
    <Field
      {...fieldProps}
      icon="car-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      hint={t('field.carHint')}
      reading={value && t('field.reading.carNumber', { number: value })}
      spokenReading={value && t('field.reading.carNumber', { number: spelledOut(value) })}
    >
      {repair ? (
        <Wrap>
          <Chip
            icon="color-wand-outline"
            title={t('field.use', { value: repair })}
            onPress={() => props.onChangeText(repair)}
          />
        </Wrap>
      ) : null}
      <RecentNumbers schoolId={schoolId} onPick={props.onChangeText} />
    </Field>
  );
}
