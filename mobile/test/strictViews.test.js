import { render } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';
import { cn, color } from '@/utils/theme';
import { takeFaults } from './support/strictViews';

const Count = () => 0;

function WrongAtFirst() {
  const [hint, setHint] = useState(false);
  useEffect(() => setHint('Fine now'), []);
  return <View accessibilityHint={hint} />;
}

test.each([
  [
    'accessibilityHint on TextInput must be a string, not boolean false',
    () => <TextInput accessibilityHint={false} />,
  ],
  ['accessibilityHint on View must be a string, not boolean false', () => <WrongAtFirst />],
  ['value on TextInput must be a string, not number 7', () => <TextInput value={7} />],
  ['disabled on View must be a boolean, not number 0', () => <Pressable disabled={0} />],
  ['React Native ignores aria-current on View', () => <Pressable aria-current="date" />],
  ['React Native ignores aria-live on Text', () => <Text aria-live="polite">March</Text>],
  ['React Native ignores className on View', () => <View className="p-4" />],
  ['"Bus 12" is outside a Text', () => <View>Bus 12</View>],
  [
    '"0" is outside a Text',
    () => (
      <View>
        <Count />
      </View>
    ),
  ],
  ['twrnc does not know the class whitespace-nowrap', () => <View style={cn('p-4 whitespace-nowrap')} />],
  ['twrnc does not know the colour grey-500', () => <View style={{ borderColor: color('grey-500') }} />],
])('a phone test fails when %s', (fault, draw) => {
  render(draw());
  expect(takeFaults()).toEqual([fault]);
});

test('what a phone accepts passes', () => {
  render(
    <View aria-live="polite" accessibilityHint={undefined} style={cn('gap-2 p-4')}>
      <Pressable aria-checked="mixed" aria-selected>
        <Text>Bus {12}</Text>
      </Pressable>
      {false}
    </View>,
  );
  expect(takeFaults()).toEqual([]);
});
