import { formatPosition, type Position } from '@lagan/domain/positions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wreckMarker } from '../../map/wreckMarker';
import { Button } from '../Button';
import { MapSheet } from './MapSheet';

interface Props {
  initial?: Position;
  onPick: (position: Position) => void;
  onClose: () => void;
}

export function PositionPicker({ initial, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [position, setPosition] = useState(initial);
  const caption = position ? formatPosition(position) : t('editor.position.tapToPick');
  const pin = { id: 'picked', title: caption, isApproximate: false, isSelected: true };

  return (
    <MapSheet
      framed={initial ? [initial] : []}
      markers={position ? [wreckMarker({ ...pin, position })] : []}
      caption={caption}
      onPress={setPosition}
      onClose={onClose}
    >
      <Button
        label={t('editor.position.use')}
        disabled={!position}
        onPress={() => position && onPick(position)}
      />
    </MapSheet>
  );
}
