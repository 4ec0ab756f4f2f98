import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DutyRecord } from '../../domain/types';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { PhotoViewer } from './PhotoViewer';
import { useRecordPhoto } from './useRecordPhoto';

const PHOTO_HEIGHT = 220;

/** The photo of a record that has one. Each state has the same height, so the screen never jumps. */
export function RecordPhoto({ record }: { record: DutyRecord }) {
  const { t } = useTranslation(['records', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { photo, retryLoading } = useRecordPhoto(record);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (photo.status === 'ready') {
    return (
      <>
        <Touchable
          role="button"
          aria-label={t('photo.open')}
          onPress={() => setIsViewerOpen(true)}
          style={[styles.frame, styles.photo]}
        >
          <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
          <IconTile icon="arrow-expand" tone="neutral" size={32} />
        </Touchable>
        {isViewerOpen && <PhotoViewer uri={photo.uri} onClose={() => setIsViewerOpen(false)} />}
      </>
    );
  }

  return (
    <View style={[styles.frame, styles.notice]}>
      {photo.status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        <Icon
          name={photo.status === 'offline' ? 'cloud-off-outline' : 'image-broken-variant'}
          size={32}
          tone="secondary"
        />
      )}
      <Text variant="secondary" tone="secondary" align="center">
        {t(`photo.${photo.status}`)}
      </Text>
      {photo.status === 'failed' && (
        <Button
          variant="secondary"
          isCompact
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={retryLoading}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radii }) => ({
  frame: {
    minHeight: PHOTO_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: tones.neutral.background,
  },
  photo: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.sm },
  notice: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
}));
