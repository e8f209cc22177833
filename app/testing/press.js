import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control with this name, and presses it. What the press starts, such as a question, is not waited for. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
