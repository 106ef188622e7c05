import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SceneThumbnail } from '../../components/scene/SceneThumbnail';
import { createThemedStyles, radii } from '../../components/theme';
import type { CollectionRecords } from '../../domain/collection';
import type { Project } from '../../domain/project';

const SIZE = { width: 76, height: 57 };

export interface TopThumbnailProps {
  /** Undefined for a deleted project, and for a quote without lines. */
  project: Project | undefined;
  collection: CollectionRecords;
}

export function TopThumbnail({ project, collection }: TopThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {project ? (
        <SceneThumbnail project={project} collection={collection} focus="shade" {...SIZE} />
      ) : (
        <Icon icon={Layers} tone="secondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
