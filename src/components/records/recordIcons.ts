import type { RecordType } from '@lagan/domain/archive/commonFields';
import type { IconName } from '../Icon';

export const recordIcons: Record<RecordType, IconName> = {
  wreck: 'anchor',
  expedition: 'diving-scuba-mask',
  trade: 'treasure-chest',
  route: 'map-marker-path',
};
