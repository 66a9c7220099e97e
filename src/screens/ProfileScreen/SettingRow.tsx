import type { ComponentProps } from 'react';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow } from '../../components/LinkRow';

type Props = Omit<ComponentProps<typeof LinkRow>, 'picture'> & { icon: IconName };

export function SettingRow({ icon, ...row }: Props) {
  return <LinkRow picture={<IconBadge name={icon} />} {...row} />;
}
