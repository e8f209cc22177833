import { act, fireEvent, screen } from '@testing-library/react-native';
import { confirm, showActions } from '../../stores/dialogs';
import { signedIn } from '../../testing/people';
import { renderScreen } from '../../testing/renderScreen';
import Screen from '../Screen';

async function ask(open) {
  await signedIn();
  await renderScreen(Screen);
  let answer;
  act(() => void (answer = open()));
  return { answer };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s answers a question with %s', async (name, expected) => {
  const { answer } = await ask(() => confirm({ title: 'Delete it?', confirmLabel: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await answer).toBe(expected);
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('an action sheet runs the chosen action and gives its value', async () => {
  const onPress = jest.fn();
  const { answer } = await ask(() => showActions({ actions: [{ label: 'Spam', value: 'spam', onPress }] }));
  fireEvent.press(screen.getByRole('button', { name: 'Spam' }));
  expect(await answer).toBe('spam');
  expect(onPress).toHaveBeenCalledTimes(1);
});
