import type { RegisterImport } from '@lagan/domain/imports';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useAction } from '../../hooks/useAction';

export function useRegisterUpload(onUploaded: (uploaded: RegisterImport) => void) {
  const { pickers } = useDevice();
  const { imports } = useAccount();
  const [progress, setProgress] = useState<number | null>(null);
  const transfer = useRef<AbortController>(null);

  useEffect(() => () => transfer.current?.abort(), []);

  const uploading = useAction(async () => {
    const [picked] = await pickers.pickFile();
    if (!picked) {
      return;
    }
    transfer.current = new AbortController();
    try {
      onUploaded(
        await imports.upload(picked, { signal: transfer.current.signal, onProgress: setProgress }),
      );
    } finally {
      setProgress(null);
    }
  });

  return { uploading, progress };
}
