// Rooms lose messages all the time, and FlashList keeps row numbers that then no longer exist: see app/patches.
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Text, View } from 'react-native';
import { fakeTheClock } from '../../testing/fakeTimers';

beforeEach(() => void fakeTheClock());
afterEach(() => jest.useRealTimers());

const rowsFrom = (first, count) => Array.from({ length: count }, (_, index) => ({ id: `row ${first + index}` }));
const Cell = (props) => <View {...props} testID="cell" />;

const list = (rows, fromBottom, onViewable) => (
  <FlashList
    testID="list"
    data={rows}
    renderItem={({ item }) => <Text>{item.id}</Text>}
    keyExtractor={({ id }) => id}
    CellRendererComponent={Cell}
    maintainVisibleContentPosition={{ startRenderingFromBottom: fromBottom }}
    onViewableItemsChanged={onViewable}
  />
);

const rows = fc.tuple(fc.nat(20), fc.oneof(fc.nat(4), fc.nat(40))).map(([first, count]) => rowsFrom(first, count));
const step = fc.oneof(
  fc.record({ rows }),
  fc.record({ rows }),
  fc.record({ scrollTo: fc.nat(2400) }),
  fc.record({ wait: fc.constantFrom(1, 20, 150, 300) }),
);

function scrollTo(y, count) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 390, height: count * 60 },
    layoutMeasurement: { width: 390, height: 844 },
  };
  fireEvent.scroll(screen.getByTestId('list'), { nativeEvent });
}

test('a list whose rows come and go, as it scrolls and is measured, draws and reports only rows that it has', async () => {
  const property = fc.asyncProperty(
    rows,
    fc.boolean(),
    fc.array(step, { maxLength: 8 }),
    async (first, fromBottom, steps) => {
      let data = first;
      const onViewable = ({ viewableItems }) => viewableItems.forEach(({ item }) => expect(data).toContainEqual(item));
      const view = render(list(data, fromBottom, onViewable));
      try {
        for (const next of steps) {
          const lateLayouts = screen.queryAllByTestId('cell').map(({ props }) => props.onLayout);
          if (next.rows) view.rerender(list((data = next.rows), fromBottom, onViewable));
          else if (next.wait) await act(() => jest.advanceTimersByTimeAsync(next.wait));
          else scrollTo(next.scrollTo, data.length);
          act(() => lateLayouts.forEach((report) => report({ nativeEvent: { layout: { width: 390, height: 60 } } })));
          const drawn = screen.queryAllByText(/^row/).map(({ props }) => ({ id: props.children }));
          expect(data).toEqual(expect.arrayContaining(drawn));
        }
      } finally {
        view.unmount();
      }
    },
  );
  await fc.assert(property, { seed: 24, numRuns: 20, includeErrorInReport: true });
});
