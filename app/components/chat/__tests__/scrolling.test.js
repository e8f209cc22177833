import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useBottomAnchor } from '../../../hooks/useBottomAnchor';
import { MessageScroller } from '../MessageScroller';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

const END = 1400;
const at = (y) => ({
  nativeEvent: { contentOffset: { y }, contentSize: { height: END + 600 }, layoutMeasurement: { height: 600 } },
});

function anchoredList() {
  const scrollToEnd = jest.fn();
  const list = { current: { getNativeScrollRef: () => ({ scrollToEnd }) } };
  const { result } = renderHook(() => useBottomAnchor(list));
  const scroll = (...offsets) => offsets.forEach((y) => act(() => result.current.listProps.onScroll(at(y))));
  scroll(END);
  return { result, scroll, scrollToEnd };
}

test('a list that grows is followed again a frame later, by when Android has drawn it', () => {
  const { result, scrollToEnd } = anchoredList();
  result.current.follow();
  scrollToEnd.mockClear();
  jest.advanceTimersByTime(20);
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a glide up to a quoted message is not pulled back while rows are being measured', () => {
  const { result, scroll, scrollToEnd } = anchoredList();
  act(() => result.current.release());
  result.current.follow();
  scroll(END - 10, END - 200);
  expect([result.current.atBottom, scrollToEnd.mock.calls]).toEqual([false, []]);
  scroll(END - 10);
  expect(result.current.atBottom).toBe(true);
});

test('the list hears again where a scroll ended, in case it was not listening', () => {
  const heard = [];
  render(<MessageScroller testID="list" onScroll={({ nativeEvent }) => heard.push(nativeEvent.contentOffset.y)} />);
  for (const y of [100, END]) fireEvent.scroll(screen.getByTestId('list'), at(y));
  jest.advanceTimersByTime(1000);
  expect(heard).toEqual([100, END, END]);
});
