import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionManager } from 'react-native-reanimated/lib/module/ReducedMotion';
import { followMotionSetting } from '../../hooks/useReducedMotion';
import ReanimatedMotion from '../frame/ReanimatedMotion';

test('Reanimated follows the reduced-motion setting while the app runs', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  render(<ReanimatedMotion />);
  await act(async () => void followMotionSetting());
  const [, change] = AccessibilityInfo.addEventListener.mock.lastCall;
  act(() => change(true));
  expect(ReducedMotionManager.jsValue).toBe(true);
  act(() => change(false));
  expect(ReducedMotionManager.jsValue).toBe(false);
  warn.mockRestore();
});
