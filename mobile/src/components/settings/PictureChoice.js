import { Box, Icon, Text, Touchable, Wrap } from '@/components/ui';

/** One of a few `choices`, each `{value, title, picture}`. */
export function PictureChoice({ label, choices, value, onChange }) {
  return (
    <Wrap role="radiogroup" aria-label={label} className="items-stretch">
      {choices.map((choice) => {
        const checked = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(choice.value)}
            className={[
              'relative min-w-[30%] max-w-full grow items-center gap-1 rounded-xl border-[1.5px] p-2',
              checked ? 'border-indigo-600 bg-indigo-50' : 'border-gray-200 bg-white',
            ]}
          >
            {choice.picture}
            <Text variant="caption" className={checked && 'text-indigo-700'}>
              {choice.title}
            </Text>
            {checked && (
              <Box className="absolute right-0.5 top-0.5">
                <Icon name="checkmark-circle" size={18} ink="indigo-600" />
              </Box>
            )}
          </Touchable>
        );
      })}
    </Wrap>
  );
}
