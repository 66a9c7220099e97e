import { roundedPosition, type Position } from '@lagan/domain/positions';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MapViewProps } from '../../device/MapView';
import { FramedMap } from '../../map/FramedMap';
import { cameraAround } from '../../services/pins/cameras';
import { radius } from '../../styles/spacing';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const ATLANTIC = { center: { lat: 35, lon: -20 }, zoom: 2 };

interface Props extends Pick<MapViewProps, 'markers' | 'lines'> {
  framed: Position[];
  caption: string;
  onPress: (position: Position) => void;
  onClose: () => void;
}

/** A map to pick positions on. Its children are the buttons under it. */
export function MapSheet(props: PropsWithChildren<Props>) {
  const { framed, caption, onPress, onClose, children, ...drawn } = props;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  return (
    <Sheet isTall title={t('editor.position.pick')} onClose={onClose}>
      <FramedMap
        {...drawn}
        label={t('editor.position.map')}
        initialCamera={
          framed.length > 0 ? cameraAround(framed, { width, height: width }) : ATLANTIC
        }
        onPress={position => onPress(roundedPosition(position))}
        style={styles.map}
      />
      <Text variant="label" align="center">
        {caption}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: radius.card },
});
