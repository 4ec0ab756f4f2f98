import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useDevice } from '../../hooks/useEnvironment';
import { reportError } from '../../services/reportError';
import { createThemedStyles } from '../../styles/createThemedStyles';

const PREVIEW_MAX_HEIGHT = 200;

interface PhotoPreviewProps {
  path: string;
  onRetake: () => void;
  /** Also called when the file at `path` no longer exists, so that the form can still be saved. */
  onRemove: () => void;
}

export function PhotoPreview({ path, onRetake, onRemove }: PhotoPreviewProps) {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { files } = useDevice();
  const [uri, setUri] = useState<string | null>(null);
  const handleFileUri = useEffectEvent((fileUri: string | null) =>
    fileUri === null ? onRemove() : setUri(fileUri),
  );

  useEffect(() => {
    files.getFileUri(path).then((fileUri) => handleFileUri(fileUri), reportError);
  }, [files, path]);

  return (
    <View style={styles.frame}>
      {uri && <Image alt={t('photo.attached')} source={{ uri }} style={StyleSheet.absoluteFill} />}
      <IconButton
        icon="camera-retake-outline"
        label={t('photo.retake')}
        variant="tinted"
        onPress={onRetake}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('photo.remove')}
        variant="tinted"
        tone="danger"
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    width: '100%',
    aspectRatio: 4 / 3,
    maxHeight: PREVIEW_MAX_HEIGHT,
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.skeleton,
  },
}));
