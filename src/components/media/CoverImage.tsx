import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { useMediaFile } from '../../hooks/useMediaFile';
import { smallerCopy } from '../../services/archive/smallerCopy';
import type { StagedFile } from '../../services/media/uploadQueue';

export function CoverImage({ uri, label }: { uri?: string; label?: string }) {
  return uri && <Image alt={label} source={{ uri }} style={StyleSheet.absoluteFill} />;
}

/** Covers its parent with an image from the server, by way of the phone's cache. */
export function MediaImage(props: { id: string; size: 'thumbnail' | 'screen'; label?: string }) {
  const { uri } = useMediaFile(smallerCopy(props.id, props.size));
  return <CoverImage uri={uri} label={props.label} />;
}

/** Covers its parent with an image that has not been uploaded yet. */
export function StagedImage({ file }: { file: StagedFile }) {
  const { uploads } = useAccount();
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    uploads.uriOf(file).then(setUri, () => setUri(undefined));
  }, [uploads, file]);

  return <CoverImage uri={uri} />;
}
