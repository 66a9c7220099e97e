import { useEffect, useRef, useState } from 'react';
import type { TransferRequest } from '../device/Transfers';

type Controls = Pick<TransferRequest, 'signal' | 'onProgress'>;

/** A transfer that belongs to a screen: it shows its progress, and stops when the screen is left. */
export function useTransfer() {
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function follow<Answer>(transfer: (controls: Controls) => Promise<Answer>) {
    controller.current = new AbortController();
    setProgress(0);
    try {
      return await transfer({ signal: controller.current.signal, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  }

  return { progress, follow };
}
