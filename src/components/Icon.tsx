import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../styles/colors';
import { sizes } from '../styles/spacing';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: keyof typeof colors;
  size?: number;
}

export function Icon({ name, color = 'textSecondary', size = sizes.icon }: Props) {
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
