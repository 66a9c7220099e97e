import { useTranslation } from 'react-i18next';
import { permissionIcons } from '../../components/permissionIcons';
import type { PermissionName } from '../../device/Permissions';
import { usePermission } from '../../hooks/usePermission';
import { SettingRow } from './SettingRow';

export function PermissionRow({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const { state, openSettings } = usePermission(name);
  return (
    <SettingRow
      icon={permissionIcons[name]}
      title={t(`profile.permissions.${name}`)}
      detail={t(`profile.permissions.${state}`)}
      endIcon="open-in-new"
      onPress={openSettings}
    />
  );
}
