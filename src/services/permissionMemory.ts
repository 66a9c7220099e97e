import type { Device } from '../device/Device';
import type { PermissionName, PermissionState } from '../device/Permissions';

// Android's check cannot tell "refused" from "never asked", so we note each refusal ourselves.
const refusalKey = (name: PermissionName) => `refused/${name}`;

export async function checkPermission(
  { permissions, storage }: Device,
  name: PermissionName,
): Promise<PermissionState> {
  const key = refusalKey(name);
  const state = await permissions.check(name);
  if (state === 'granted') {
    await storage.removeMany([key]);
    return state;
  }
  return (await storage.getMany([key]))[key] ? 'refused' : state;
}

export async function requestPermission(
  { permissions, storage }: Device,
  name: PermissionName,
): Promise<PermissionState> {
  const state = await permissions.request(name);
  if (state === 'refused') {
    await storage.setMany({ [refusalKey(name)]: 'true' });
  }
  return state;
}
