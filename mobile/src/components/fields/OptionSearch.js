import { useState } from 'react';
import { TextInput } from 'react-native';
import { Icon, IconButton, Row } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { cn, color } from '@/utils/theme';

/** The top row of a long list of options. */
export function OptionSearch({ count, query, onChange }) {
  const { t } = useText();
  const [focused, setFocused] = useState(false);
  return (
    <Row
      className={[
        'rounded-t-2xl border-b pl-3',
        focused ? 'border-indigo-600 bg-indigo-50' : 'border-gray-200',
      ]}
    >
      <Icon name="search-outline" size={22} ink={focused ? 'indigo-600' : 'gray-600'} />
      <TextInput
        aria-label={t('option.search')}
        placeholder={t('option.searchAll', { count })}
        placeholderTextColor={color('gray-600')}
        style={cn('min-h-12 min-w-0 flex-1 py-3 text-[16px] font-normal text-gray-900')}
        value={query}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
      />
      {query ? (
        <IconButton
          icon="close"
          label={t('option.clearSearch')}
          className="bg-transparent"
          onPress={() => onChange('')}
        />
      ) : null}
    </Row>
  );
}
