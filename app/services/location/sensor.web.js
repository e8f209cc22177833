// expo-location's web build answers with a cached position of any age and mixes up its watch ids, so this twin asks the
// browser directly.
const POLL_EVERY = 3000;
const TIMEOUT = 8000;

const locate = (options) =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude, accuracy: coords.accuracy }),
      reject,
      { maximumAge: 0, timeout: TIMEOUT, ...options },
    );
  });

// Safari keeps saying "prompt" after the user has answered, so the answer is remembered for this page.
let answer = 'undetermined';

export const sensor = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return { permission: state === 'prompt' ? answer : state, approximate: false };
  },

  async ask() {
    answer = await locate({ maximumAge: Infinity, timeout: 1000 }).then(
      () => 'granted',
      (error) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    );
    return { permission: answer, approximate: false };
  },

  settingsAdvice: 'Allow location for this site, from the icon beside the address in your browser.',
  openSettings: null,

  lastKnown: async () => null,

  current: ({ precise }) => locate({ enableHighAccuracy: precise }),

  // Chromium holds back a fresh position for as long as a watch is running and nothing moves.
  watch(onFix, onError) {
    const timer = setInterval(() => locate().then(onFix, onError), POLL_EVERY);
    return () => clearInterval(timer);
  },
};
