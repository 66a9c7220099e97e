import { withLegMiddles } from '@lagan/domain/geometry/longitudes';
import type { Position } from '@lagan/domain/positions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MapSheet } from '../../components/form/MapSheet';
import { pointMarker } from '../../map/pointMarker';
import { routeLine } from '../../map/routeLine';

// Each marker is a bitmap on the phone, so a long route marks only its newest points.
const MARKED_POINTS = 30;

interface Props {
  initial: Position[];
  onPick: (points: Position[]) => void;
  onClose: () => void;
}

export function RoutePicker({ initial, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [points, setPoints] = useState(initial);
  const markers = points
    .map((position, index) => ({ position, number: index + 1 }))
    .slice(-MARKED_POINTS)
    .map(point =>
      pointMarker({ ...point, label: t('editor.route.point', { number: point.number }) }),
    );

  return (
    <MapSheet
      framed={withLegMiddles(initial)}
      markers={markers}
      lines={[routeLine({ id: 'picked', title: t('records.course'), points })]}
      caption={t('editor.route.tapToAdd')}
      onPress={point => setPoints([...points, point])}
      onClose={onClose}
    >
      <ButtonRow>
        <Button
          variant="outlined"
          icon="undo"
          label={t('common.undo')}
          disabled={points.length === 0}
          onPress={() => setPoints(points.slice(0, -1))}
        />
        <Button
          label={t('editor.route.use')}
          disabled={points.length < 2}
          onPress={() => onPick(points)}
        />
      </ButtonRow>
    </MapSheet>
  );
}
