import type { MapStyleElement } from 'react-native-maps';
import { colors } from '../../styles/colors';

const hidden = [{ visibility: 'off' }];

export const mapStyle: MapStyleElement[] = [
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  { featureType: 'landscape', elementType: 'geometry', stylers: [{ color: colors.land }] },
  { featureType: 'road', stylers: [{ saturation: -100 }, { lightness: 40 }] },
  { featureType: 'road', elementType: 'labels', stylers: hidden },
  { featureType: 'poi', stylers: hidden },
  { featureType: 'transit', stylers: hidden },
];
