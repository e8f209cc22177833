import { keepDraft } from '../stores/draft';
import { runChat } from './chatClient';
import { resumePicking } from './interruptedPick';
import { stayLive } from './live';
import { keepPlaces } from './places';
import { trackPosition } from './position';
import { keepFeed } from './posts/lists';
import { postOutbox } from './posts/publishing';
import { keepProgress } from './progress';
import { startNotifications } from './push/notifications';
import { followStanding } from './standing';

// Each starts something that runs while a member is signed in, and returns the function that stops it.
const SERVICES = [
  keepPlaces,
  trackPosition,
  stayLive,
  runChat,
  followStanding,
  startNotifications,
  keepFeed,
  keepProgress,
  keepDraft,
  resumePicking,
  postOutbox.start,
];

export function startMemberServices() {
  const stops = SERVICES.map((start) => start());
  return () => stops.forEach((stop) => stop());
}
