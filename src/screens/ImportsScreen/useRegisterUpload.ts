import type { RegisterImport } from '@lagan/domain/imports';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useAction } from '../../hooks/useAction';
import { useTransfer } from '../../hooks/useTransfer';

export function useRegisterUpload(onUploaded: (uploaded: RegisterImport) => void) {
  const { pickers } = useDevice();
  const { imports } = useAccount();
  const { progress, follow } = useTransfer();

  const uploading = useAction(async () => {
    const [picked] = await pickers.pickFile();
    if (picked) {
      onUploaded(await follow(controls => imports.upload(picked, controls)));
    }
  });

  return { uploading, progress };
}
