import { useEffect, useRef, useState } from 'react';
import type { Camera, MapHandle, Viewport } from '../../device/MapView';
import { cameraShowing } from '../../services/pins/cameras';
import type { IndexedPage } from '../../services/pins/indexedPage';
import { noFilter, type MapFilter } from '../../services/pins/mapFilter';
import { countPins } from '../../services/pins/pinQueries';
import { areaWithin, wholeWorld } from '../../services/pins/world';

/** Western Europe, until there are pins to frame. */
export const openingCamera: Camera = { center: { lat: 44, lon: -8 }, zoom: 3 };

// Latitude is left out, because the map's padding shifts it too.
function isOpeningView({ center, zoom }: Camera): boolean {
  const degreesAway = Math.abs(center.lon - openingCamera.center.lon);
  return degreesAway < 1 && Math.round(zoom) === openingCamera.zoom;
}

/** Where the map looks. It is never stored, because it can come from the user's location. */
export function useCamera(pages: IndexedPage[], cardHeight: number) {
  const mapRef = useRef<MapHandle>(null);
  const lastFlight = useRef<Camera | null>(null);
  const hasMoved = useRef(false);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function flyTo(camera: Camera) {
    hasMoved.current = true;
    lastFlight.current = camera;
    mapRef.current?.flyTo(camera);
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
      cameraShowing({ pages, filter: noFilter, area: wholeWorld }).then(camera => {
        if (camera && !hasMoved.current) {
          flyTo(camera);
        }
      });
    }
  }, [pages]);

  // A card is measured only after its flight has begun, so the flight is aimed again above it.
  useEffect(() => {
    if (cardHeight > 0 && lastFlight.current) {
      flyTo(lastFlight.current);
    }
  }, [cardHeight]);

  /** Moves only if the filter leaves nothing in sight. */
  async function bringMatchesIntoView(filter: MapFilter) {
    if (!viewport || (await countPins({ pages, filter, area: areaWithin(viewport.bounds) })) > 0) {
      return;
    }
    const camera = await cameraShowing({ pages, filter, area: wholeWorld });
    if (camera) {
      flyTo(camera);
    }
  }

  return { mapRef, viewport, followViewport, flyTo, bringMatchesIntoView };
}
