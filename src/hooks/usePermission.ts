import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import type { PermissionName, PermissionState } from '../device/Permissions';
import { checkPermission, requestPermission } from '../services/permissionMemory';

export function usePermission(name: PermissionName) {
  const device = useDevice();
  const [state, setState] = useState<PermissionState>('askable');

  // The user can change a permission in Settings while the app waits in the background.
  useFocusEffect(
    useCallback(() => {
      const check = () => checkPermission(device, name).then(setState, () => setState('askable'));
      check();
      return device.lifecycle.onReturn(check);
    }, [device, name]),
  );

  async function request(): Promise<PermissionState> {
    const answer = await requestPermission(device, name).catch(() => 'refused' as const);
    setState(answer);
    return answer;
  }

  return { state, request, openSettings: () => device.permissions.openSettings() };
}
