import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, Switch, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';
import { TextProvider } from '@/components/TextProvider';
import { Field, Pager, Screen, SwipeToRemove, SwitchRow, Text, Touchable } from '@/components/ui';
import { createAppStore } from '@/store';
import { hostsOf, textsIn } from './support/hosts';

function Providers({ children }) {
  const [store] = useState(createAppStore);
  return (
    <Provider store={store}>
      <TextProvider>{children}</TextProvider>
    </Provider>
  );
}

const draw = (element) => render(element, { wrapper: Providers });

test.each([
  ['FlatList', { data: ['Ana', 'Theo'] }],
  ['SectionList', { sections: [{ data: ['Ana'] }, { data: ['Theo'] }] }],
])(
  'a Screen with a %s is one scroller that can be pulled, and brings a field into view',
  async (_name, rows) => {
    const scroller = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
    ScrollView.prototype.getScrollResponder.mockReturnValue(scroller);
    View.prototype.measureLayout.mockImplementation((_content, onMeasured) => onMeasured(0, 416));
    const onRefresh = jest.fn();
    const list = { ...rows, renderItem: ({ item }) => <Text>{item}</Text> };
    const page = (focusRequest) => (
      <Screen title="Children" list={list} onRefresh={onRefresh} footer={<Text>Footer</Text>}>
        <Field label="Search" value="" focusRequest={focusRequest} />
      </Screen>
    );
    draw(page());
    expect(textsIn(screen.UNSAFE_root)).toEqual(['Children', 'Search', 'Ana', 'Theo', 'Footer']);
    const scrollers = hostsOf('RCTScrollView');
    expect(scrollers.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual(['handled']);
    scrollers[0].props.refreshControl.props.onRefresh();
    expect(onRefresh).toHaveBeenCalledTimes(1);

    const field = screen.getByLabelText('Search');
    screen.rerender(page({}));
    await waitFor(() => expect(scroller.scrollTo).toHaveBeenCalledWith({ y: 400 }));
    expect(field).toBeOnTheScreen();
  },
);

test("a switch's row and React Native's own switch both turn it, and a screen reader meets one", () => {
  const onChange = jest.fn();
  draw(<SwitchRow title="Remind me" value={false} onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch'));
  fireEvent(screen.UNSAFE_getByType(Switch), 'valueChange', true);
  expect(onChange.mock.calls).toEqual([[true], [true]]);
});

test('the current item is announced as selected, and live text when it changes', () => {
  const month = (name) => (
    <Touchable aria-current="date">
      <Text aria-live="polite">{name}</Text>
    </Touchable>
  );
  draw(month('March'));
  expect(screen.getByRole('button')).toBeSelected();
  screen.rerender(month('April'));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['April']]);
});

test('a Pager mounts its page once, also when its width changes', () => {
  const mounted = [];
  function Page({ number }) {
    useEffect(() => void mounted.push(number), [number]);
    return <Text>Page {number}</Text>;
  }
  draw(<Pager count={1} index={0} onIndexChange={() => {}} renderPage={(page) => <Page number={page} />} />);
  expect(screen.UNSAFE_queryByType(GestureDetector)).not.toBeNull();
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 340, height: 60 } } });
  expect(screen.getByText('Page 0')).toBeOnTheScreen();
  expect(mounted).toEqual([0]);
});

test('only a long swipe to the left asks to remove a row', async () => {
  const onSwipe = jest.fn();
  draw(
    <SwipeToRemove onSwipe={onSwipe}>
      <Text>Late arrival</Text>
    </SwipeToRemove>,
  );
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  const swipe = (translationX) =>
    act(async () => fireGestureHandler(gesture, [{ translationX }, { translationX }]));
  await swipe(-40);
  await swipe(200);
  expect(onSwipe).not.toHaveBeenCalled();
  await swipe(-100);
  expect(onSwipe).toHaveBeenCalledTimes(1);
});
