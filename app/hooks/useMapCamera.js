import { cellCentre } from '@hereabouts/core/cells';
import { useCallback, useMemo, useState } from 'react';
import { ZOOM, pointsBetween, toScreen } from '../components/map/scene/camera';
import { usePosition, viewCell } from '../stores/position';

const isAt = (camera, other, slack) =>
  Math.abs(camera.zoom - other.zoom) < slack / 100 && pointsBetween(toScreen(camera, other), { x: 0, y: 0 }) < slack;

/**
 * A map's camera. Its home is the centre of the user's cell, or their city without a position, and it follows that
 * home until it is moved. `target` is where the map was last sent, `camera` where it rests; both are null at first.
 */
export function useMapCamera(start = null) {
  const homeCell = usePosition(viewCell);
  const located = usePosition((state) => Boolean(state.cell ?? state.lastCell));
  const home = useMemo(
    () => homeCell && { ...cellCentre(homeCell), zoom: located ? ZOOM.area : ZOOM.city },
    [homeCell, located],
  );

  // A camera that was sent `forHome` gives way when home changes.
  const [sent, setSent] = useState(start && { camera: start });
  const target = sent && (!sent.forHome || sent.forHome === home) ? sent.camera : home;
  const [rest, setRest] = useState(null);
  const camera = rest?.target === target ? rest.camera : target;

  const moveTo = useCallback((to) => setSent({ camera: to }), []);
  const recentre = () => setSent({ camera: { ...home }, forHome: home });

  function onRest(reached) {
    const arrived = isAt(reached, target, 1);
    setRest(arrived ? null : { target, camera: reached });
    // Someone who is looking elsewhere must not be pulled back when their own cell changes.
    if (!arrived) setSent({ camera: target });
  }

  return { target, camera, away: Boolean(camera && home) && !isAt(camera, home, 24), moveTo, recentre, onRest };
}
