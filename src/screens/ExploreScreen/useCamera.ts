import type { Position } from '@lagan/domain/positions';
import { useEffect, useRef, useState } from 'react';
import type { Camera, MapHandle, Viewport } from '../../device/MapView';
import { openingCamera } from '../../map/openingCamera';
import { cameraAround, cameraShowingMatches } from '../../services/pins/cameras';
import { noFilter, type MapFilter } from '../../services/pins/mapFilter';
import { isAnyInView, matchesOf, type MapContents } from '../../services/pins/matches';
import type { Frame } from '../../services/pins/world';

const BAY_ZOOM = 10;

// What a small phone has left between the banner and an open card.
const FRAME_ABOVE_CARD: Frame = { width: 280, height: 140 };

// Latitude is left out, because the map's padding shifts it too.
function isOpeningView({ center, zoom }: Camera): boolean {
  const degreesAway = Math.abs(center.lon - openingCamera.center.lon);
  return degreesAway < 1 && Math.round(zoom) === openingCamera.zoom;
}

interface Scene {
  contents: MapContents;
  isComplete: boolean;
  cardHeight: number;
}

/** Where the map looks. It is never stored, because it can come from the user's location. */
export function useCamera({ contents, isComplete, cardHeight }: Scene) {
  const mapRef = useRef<MapHandle>(null);
  const lastFlight = useRef<Camera | null>(null);
  const hasMoved = useRef(false);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function flyTo(camera: Camera) {
    hasMoved.current = true;
    lastFlight.current = camera;
    mapRef.current?.flyTo(camera);
  }

  function centerOn(center: Position) {
    flyTo({ center, zoom: viewport?.zoom ?? BAY_ZOOM });
  }

  function zoomInOn(center: Position) {
    flyTo({ center, zoom: Math.max(viewport?.zoom ?? 0, BAY_ZOOM) });
  }

  /** With no positions, the map stays where it is. */
  function frame(positions: Position[]) {
    const here = viewport ?? openingCamera;
    flyTo(positions.length > 0 ? cameraAround(positions, FRAME_ABOVE_CARD) : here);
  }

  function followViewport(reported: Viewport) {
    if (!isOpeningView(reported)) {
      hasMoved.current = true;
    }
    setViewport(reported);
  }

  // The first pins to arrive are framed, unless the user has already gone somewhere else.
  useEffect(() => {
    if (!hasMoved.current) {
      // Features can arrive before the pins, but are framed only if there turn out to be none.
      const arrived = isComplete ? contents : { ...contents, features: [] };
      cameraShowingMatches(matchesOf(arrived, noFilter)).then(camera => {
        if (camera && !hasMoved.current) {
          flyTo(camera);
        }
      });
    }
  }, [contents, isComplete]);

  // A card is measured only after its flight has begun, so the flight is aimed again above it.
  useEffect(() => {
    if (cardHeight > 0 && lastFlight.current) {
      flyTo(lastFlight.current);
    }
  }, [cardHeight]);

  /** Moves only if the filter leaves nothing in sight. */
  async function bringMatchesIntoView(filter: MapFilter) {
    const matches = matchesOf(contents, filter);
    if (!viewport || (await isAnyInView(matches, viewport))) {
      return;
    }
    const camera = await cameraShowingMatches(matches);
    if (camera) {
      flyTo(camera);
    }
  }

  const mapProps = { ref: mapRef, initialCamera: openingCamera, onViewportChange: followViewport };
  return { mapProps, viewport, flyTo, centerOn, zoomInOn, frame, bringMatchesIntoView };
}
