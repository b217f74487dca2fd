import '@shopify/flash-list/jestSetup';
import { startTransition, Suspense, use, useState } from 'react';
import { Button, ScrollView, Text, View } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import RecordList from './RecordList.js';

jest.mock('@react-navigation/native', () => ({ useScrollToTop: () => {} }));

// The height that FlashList's Jest setup gives to every row.
const ROW_HEIGHT = 100;

const listRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const Cell = props => <View testID={`cell ${props.index}`} {...props} />;
const renderItem = ({ item }) => <Text testID="row">{item.id}</Text>;
const getItemType = item => (Number(item.id) % 4 === 0 ? 'header' : 'row');

const List = ({ ids }) => (
  <RecordList
    data={ids.map(id => ({ id: String(id) }))}
    renderItem={renderItem}
    getItemType={getItemType}
    CellRendererComponent={Cell}
  />
);

const runTimers = () => act(() => jest.runAllTimers());

const listMountedIds = () =>
  screen.getAllByTestId('row').map(row => row.props.children);

const scrollToRow = index => {
  // FlashList derives the scroll velocity from the time between events.
  act(() => jest.advanceTimersByTime(1000));
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 0, y: index * ROW_HEIGHT } },
  });
};

beforeEach(() => jest.useFakeTimers());

test('ignores the layout event of a row that was removed', () => {
  render(<List ids={[1, 2, 3]} />);
  runTimers();
  const { onLayout } = screen.getByTestId('cell 2').props;
  screen.rerender(<List ids={[1]} />);

  const event = { nativeEvent: { layout: { width: 100, height: ROW_HEIGHT } } };

  expect(() => onLayout(event)).not.toThrow();
});

test('mounts each row once when the rows of a scrolled list change', () => {
  // These ids make FlashList recycle a cell that is past the end of the new rows.
  render(<List ids={[2, 3, 4, 8, 16, 20, 21, ...listRange(23, 34), 37]} />);
  scrollToRow(8);
  runTimers();

  screen.rerender(
    <List
      ids={[...listRange(17, 20), ...listRange(24, 27), ...listRange(29, 39)]}
    />,
  );

  const mountedIds = listMountedIds();
  expect(mountedIds).toEqual([...new Set(mountedIds)]);
});

test('scrolls through its rows while a transition to fewer rows is pending', async () => {
  const pendingPromise = new Promise(() => {});
  const PendingSibling = () => use(pendingPromise);
  const SearchPage = () => {
    const [isFiltered, setIsFiltered] = useState(false);
    return (
      <Suspense>
        <Button
          title="Search"
          onPress={() => startTransition(() => setIsFiltered(true))}
        />
        <List ids={isFiltered ? [1] : listRange(0, 39)} />
        {isFiltered && <PendingSibling />}
      </Suspense>
    );
  };
  render(<SearchPage />);
  runTimers();
  await act(async () => fireEvent.press(screen.getByText('Search')));

  scrollToRow(30);

  expect(listMountedIds()).toContain('30');
});
