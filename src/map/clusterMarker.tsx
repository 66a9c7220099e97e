import { formatNumber } from '@lagan/domain/numbers';
import { View } from 'react-native';
import { Text } from '../components/Text';
import type { MapMarker } from '../device/MapView';
import type { Cluster } from '../services/pins/clusters';
import { sizes, spacing } from '../styles/spacing';
import { markerLayers, markerStyles } from './markerStyles';

export function clusterMarker(
  { count, pin }: Cluster,
  label: string,
  onPress: () => void,
): MapMarker {
  const digits = formatNumber(count);
  const diameter = spacing.wide + spacing.tiny * digits.length;

  return {
    key: ['cluster', pin.id, count].join(' '),
    label,
    position: pin.position,
    size: Math.max(diameter, sizes.touchTarget),
    zIndex: markerLayers.cluster,
    onPress,
    picture: (
      <View style={markerStyles.square}>
        <View style={[markerStyles.disc, { width: diameter, height: diameter }]}>
          <Text variant="labelSmall" color="onPrimary" allowFontScaling={false}>
            {digits}
          </Text>
        </View>
      </View>
    ),
  };
}
