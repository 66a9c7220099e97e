import { formatPosition, type Position } from '@lagan/domain/positions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FramedMap } from '../../map/FramedMap';
import { wreckMarker } from '../../map/wreckMarker';
import { radius } from '../../styles/spacing';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const ATLANTIC = { center: { lat: 35, lon: -20 }, zoom: 2 };
const COASTAL_ZOOM = 7;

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
    <Sheet isTall title={t('editor.position.pick')} onClose={onClose}>
      <FramedMap
        label={t('editor.position.map')}
        initialCamera={initial ? { center: initial, zoom: COASTAL_ZOOM } : ATLANTIC}
        markers={position ? [wreckMarker({ ...pin, position })] : []}
        onPress={setPosition}
        style={styles.map}
      />
      <Text variant="label" align="center">
        {caption}
      </Text>
      <Button
        label={t('editor.position.use')}
        disabled={!position}
        onPress={() => position && onPick(position)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
});
