import { runChat } from './chatClient';
import { stayLive } from './live';
import { keepPlaces } from './places';
import { trackPosition } from './position';

// Each starts something that runs while a member is signed in, and returns the function that stops it.
const SERVICES = [keepPlaces, trackPosition, stayLive, runChat];

export function startMemberServices() {
  const stops = SERVICES.map((start) => start());
  return () => stops.forEach((stop) => stop());
}
