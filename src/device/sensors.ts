import type { Position } from '@lagan/domain/positions';

export type Unsubscribe = () => void;

export interface Connectivity {
  /** Reports the present state soon after subscribing, and then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Reports each time the user comes back to the app. */
  onReturn(listener: () => void): Unsubscribe;
}

export interface Locator {
  /** Never prompts. Rejects without permission, or when no fix arrives in time. */
  currentPosition(): Promise<Position>;
}
