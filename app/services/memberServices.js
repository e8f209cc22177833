import { runChat } from './chatClient';
import { stayLive } from './live';
import { trackPosition } from './position';

// Each starts something that runs while a member is signed in, and returns the function that stops it.
const SERVICES = [trackPosition, stayLive, runChat];

export function startMemberServices() {
  const stops = SERVICES.map((start) => start());
  return () => stops.forEach((stop) => stop());
}
