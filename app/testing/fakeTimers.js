/**
 * Jest's fake timers, for a test that draws a screen. Animated keeps the handle of an immediate from one test to the
 * next, and Node's own clearImmediate, given a fake one, stops running immediates: Jest then hangs.
 */
export const fakeTheClock = () => jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate'] });
