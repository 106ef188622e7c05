import { useCallback, type ReactNode } from 'react';
import { ImageUriProvider } from '../../components/ImageUriProvider';
import { getAssetPath } from '../../domain/svg';
import type { FileSystem } from '../../services/types';
import { getCollectionImagePath } from '../../store/collection/paths';
import { selectInstalledCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';

/** Resolves image references to the bundled assets and to the installed collection's files. */
export function InstalledImageProvider({
  files,
  children,
}: {
  files: FileSystem;
  children: ReactNode;
}): ReactNode {
  const version = useAppSelector(state => selectInstalledCollection(state).version);
  const getImageUri = useCallback(
    (imageReference: string) => {
      const assetPath = getAssetPath(imageReference);
      return assetPath
        ? files.getAssetUri(assetPath)
        : files.getUri(getCollectionImagePath(version, imageReference));
    },
    [files, version],
  );
  return <ImageUriProvider value={getImageUri}>{children}</ImageUriProvider>;
}
