import { cellAt } from '@hereabouts/core/cells';
import { MINUTE, SECOND } from '@hereabouts/core/time';
import { getCity, reportPosition } from '@hereabouts/core/wire/location';
import { usePosition } from '../stores/position';
import { canPretend, useSite } from '../stores/site';
import { believe } from '../utils/cellBelief';
import { ApiError, call, unlessApiError } from './api';
import { whileInForeground } from './foreground';
import { sensor } from './locationSensor';
import { now } from './serverClock';
import { accountStorage, onSignOut } from './storage';
import { adviseSettings } from './systemSettings';

const FIX_TIMEOUT = 9 * SECOND;
const FIX_FRESH_FOR = MINUTE;
// The server wants a cell under five minutes old, which leaves room for several failed reports.
const REPORT_EVERY = 2 * MINUTE;
const CHECK_EVERY = 20 * SECOND;
const SECOND_OPINION_AFTER = SECOND;

const { getState, setState } = usePosition;
let belief = null;
let reported = null;
let reporting = null;
// While the position is being followed: restarts that, after a change of permission or of pretence.
let restart = null;

const needsLocation = () => new ApiError({ code: 'location_required', message: 'Turn on location to do that.' });
const noFix = () => new ApiError({ code: 'no_fix', message: "Your position hasn't come through. Try again." });

// Work that nobody awaits shows its failure through the stores, and the next check tries again.
const inBackground = (work) => work.catch(unlessApiError);

function show({ lat, lon, accuracy }, cell) {
  const { position, lastCell } = getState();
  const moved = position?.lat !== lat || position?.lon !== lon;
  setState({ position: moved ? { lat, lon } : position, accuracy, cell, lastCell: cell, failed: false });
  if (cell !== lastCell) accountStorage.setItem('lastCell', cell);
}

function accept(fix) {
  belief = believe(belief, { ...fix, at: now() });
  show(fix, belief.cell);
}

async function readSensor(precise) {
  let timer;
  const tooSlow = new Promise((_, reject) => (timer = setTimeout(reject, FIX_TIMEOUT)));
  try {
    return await Promise.race([sensor.current({ precise }), tooSlow]);
  } catch {
    setState({ failed: true });
    throw noFix();
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Measures `{lat, lon, accuracy}` now, never from a cache. Within 10 seconds it resolves, or throws an ApiError with the
 * code `location_required` or `no_fix`.
 */
export async function freshFix({ precise = true } = {}) {
  if (getState().permission === 'unknown') await readPermission();
  if (getState().permission !== 'granted') throw needsLocation();
  const measured = getState().pretend ? null : await readSensor(precise);
  // The user may have signed out, or begun to pretend, while the sensor was at work.
  const { permission, pretend } = getState();
  if (permission !== 'granted') throw needsLocation();
  const fix = pretend ? { ...pretend, accuracy: 5 } : measured;
  accept(fix);
  return fix;
}

const isRecent = (at, span) => Math.abs(now() - at) < span;

async function report() {
  if (!belief || !isRecent(belief.fix.at, FIX_FRESH_FOR)) await freshFix({ precise: false });
  if (belief?.doubt) await freshFix({ precise: false });
  if (!belief) throw needsLocation();
  const { lat, lon } = belief.fix;
  const { cell } = await call(reportPosition, { body: { lat, lon } });
  reported = { cell, at: now() };
}

/**
 * Makes sure that the server has the user's current cell, and resolves to it. Await it before sending or posting; pass
 * `force` if the server asks for a location all the same. Throws as `freshFix` and `call` do.
 */
export async function ensureCellReported({ force = false } = {}) {
  const upToDate = () => belief && reported?.cell === belief.cell && isRecent(reported.at, REPORT_EVERY);
  if (force) reported = null;
  // A second turn covers a move made while the first report was on its way.
  for (let turn = 0; turn < 2 && !upToDate(); turn++) {
    reporting ??= report().finally(() => (reporting = null));
    await reporting;
  }
  return reported.cell;
}

function forgetFixes() {
  belief = null;
  reported = null;
}

function setPermission({ permission, approximate }) {
  setState({ permission, approximate });
  if (permission === 'granted') return;
  forgetFixes();
  setState({ position: null, accuracy: null, cell: null, lastCell: null });
  accountStorage.removeItem('lastCell');
}

async function readPermission() {
  const real = await sensor.permission();
  setPermission(getState().pretend ? { permission: 'granted', approximate: false } : real);
}

async function lookUpCity() {
  const city = await call(getCity);
  setState({ city });
  accountStorage.setItem('city', city);
}

function follow() {
  let stopped = false;
  let unwatch = null;
  let secondOpinion;
  const keepReported = () => inBackground(ensureCellReported());

  function onFix(fix) {
    if (stopped) return;
    accept(fix);
    clearTimeout(secondOpinion);
    // Someone who has crossed a border and stopped gets no further fix from the watch.
    if (belief.doubt)
      secondOpinion = setTimeout(
        () => inBackground(freshFix({ precise: false }).then(keepReported)),
        SECOND_OPINION_AFTER,
      );
    else if (reported && reported.cell !== belief.cell) keepReported();
  }

  async function check() {
    await readPermission();
    if (stopped) return;
    if (getState().permission === 'granted') {
      if (!getState().pretend) unwatch ??= await watch();
      await keepReported();
    }
    if (!stopped && !getState().cell && !getState().city) await lookUpCity();
  }

  async function watch() {
    const stop = sensor.watch(onFix, () => setState({ failed: true }));
    sensor.lastKnown().then(
      (fix) => fix && !stopped && !getState().position && show(fix, cellAt(fix)),
      () => setState({ failed: true }),
    );
    if (stopped) stop();
    return stop;
  }

  inBackground(check());
  const timer = setInterval(() => inBackground(check()), CHECK_EVERY);
  return () => {
    stopped = true;
    clearInterval(timer);
    clearTimeout(secondOpinion);
    unwatch?.();
  };
}

/** Loads what the last run knew, and the demo's starting point. */
export async function restorePosition() {
  const [lastCell, city, saved] = await Promise.all(['lastCell', 'city', 'pretend'].map(accountStorage.getItem));
  const site = useSite.getState();
  setState({ lastCell, city, pretend: canPretend(site) ? (saved ?? site.demo?.start ?? null) : null });
}

/** Follows the position and keeps the server told of its cell, in the foreground only, until the result is called. */
export function trackPosition() {
  return whileInForeground(() => {
    let stop = follow();
    restart = () => {
      stop();
      stop = follow();
    };
    return () => {
      restart = null;
      stop();
    };
  });
}

/**
 * Asks for permission, or tries again for a fix, and resolves to whether permission is held. With `precise`, an
 * approximate permission is not enough. When the system will not ask again it says how to change that, unless `quiet`.
 */
export async function requestLocation({ precise = false, quiet = false } = {}) {
  setState({ failed: false });
  if (!getState().pretend) setPermission(await sensor.ask());
  restart?.();
  const { permission, approximate, pretend } = getState();
  if (pretend || (permission === 'granted' && !(precise && approximate))) return true;
  if (!quiet) await adviseSettings(permission === 'granted' ? 'Precise location is off' : 'Location is off', sensor);
  return false;
}

/** Pretends to be at `{lat, lon}`, or stops with null. It does nothing in a release build against a public server. */
export function standAt(point) {
  if (point && !canPretend(useSite.getState())) return;
  const pretend = point && { lat: point.lat, lon: point.lon };
  forgetFixes();
  setState({ pretend });
  accountStorage.setItem('pretend', pretend);
  if (pretend) {
    setPermission({ permission: 'granted', approximate: false });
    accept({ ...pretend, accuracy: 5 });
  } else {
    setPermission({ permission: 'unknown', approximate: false });
  }
  restart?.();
}

onSignOut(forgetFixes);
