import { VIDEO_SECONDS } from '@hereabouts/core/limits';
import { BufferTarget, Conversion, FilePathSource, Input, MP4, Mp4OutputFormat, Output, QTFF } from 'mediabunny';
import { damaged, tooLong, unsupported } from './refusals.js';

async function remux(input) {
  const seconds = await input.computeDuration();
  // The header of a file that was cut short still promises the whole length.
  const cutShort = seconds < (await input.getDurationFromMetadata()) - 1;
  if (cutShort || !(await input.getPrimaryVideoTrack())) throw damaged('video');
  // A camera that is told to stop at 30 seconds overruns by a few frames.
  if (Math.round(seconds) > VIDEO_SECONDS) throw tooLong();

  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const conversion = await Conversion.init({ input, output, tracks: 'primary', tags: {}, showWarnings: false });
  if (conversion.discardedTracks.length) throw unsupported('Use a video in H.264 or HEVC, with AAC sound.');
  await conversion.execute();
  return { extension: 'mp4', bytes: new Uint8Array(output.target.buffer) };
}

/** Copies the picture and the sound into a new MP4. Tags and every other track, where positions hide, stay behind. */
export function cleanVideo(file) {
  const input = new Input({ source: new FilePathSource(file), formats: [MP4, QTFF] });
  return remux(input).finally(() => input.dispose());
}
