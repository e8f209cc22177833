import { createElement, useImperativeHandle } from 'react';

export const PROVIDER_GOOGLE = 'google';
export const Marker = 'Marker';
export const Overlay = 'Overlay';
export const Circle = 'Circle';

/** The methods of the map's ref, for a test to set and to watch. */
export const nativeCamera = { getCamera: jest.fn(async () => null), setCamera: jest.fn(), animateCamera: jest.fn() };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeCamera);
  return createElement('MapView', props);
}
