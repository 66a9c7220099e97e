import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../contexts/AccountContext';
import type { Upload } from '../services/media/uploadQueue';

export function useUploads(isWanted: (upload: Upload) => boolean): Upload[] {
  return useStore(
    useAccount().uploads.state,
    useShallow(state => state.uploads.filter(isWanted)),
  );
}
