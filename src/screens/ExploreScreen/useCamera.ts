import { useEffect, useRef, useState } from 'react';
import type { Camera, MapHandle, Viewport } from '../../device/MapView';
import { cameraShowing } from '../../services/pins/cameras';
import type { IndexedPage } from '../../services/pins/indexedPage';
import { noFilter, type MapFilter } from '../../services/pins/mapFilter';
import { countPins } from '../../services/pins/pinQueries';
import { areaWithin, wholeWorld } from '../../services/pins/world';

/** Where the map looks. It is never stored, because it can come from the user's location. */
export function useCamera(pages: IndexedPage[]) {
  const mapRef = useRef<MapHandle>(null);
  const hasFlown = useRef(false);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function flyTo(camera: Camera) {
    hasFlown.current = true;
    mapRef.current?.flyTo(camera);
  }

  // The first pins to arrive are framed, unless the user has already asked for another place.
  useEffect(() => {
    if (!hasFlown.current) {
      cameraShowing({ pages, filter: noFilter, area: wholeWorld }).then(camera => {
        if (camera && !hasFlown.current) {
          flyTo(camera);
        }
      });
    }
  }, [pages]);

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

  return { mapRef, viewport, setViewport, flyTo, bringMatchesIntoView };
}
