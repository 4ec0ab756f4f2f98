import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';

import { FullScreenModal } from '../../components/FullScreenModal';
import { Header } from '../../components/Header';
import { ThemeProvider } from '../../styles/ThemeProvider';

/** Pinch to zoom, which `ScrollView` offers on iOS only. */
const MAX_ZOOM_SCALE = 4;

export function PhotoViewer({ uri, onClose }: { uri: string; onClose: () => void }) {
  const { t } = useTranslation('records');
  return (
    <ThemeProvider preference="dark">
      <FullScreenModal label={t('photo.label')} onClose={onClose}>
        <Header isTransparent title={t('photo.label')} onClose={onClose} />
        <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
          <Image alt={t('photo.label')} source={{ uri }} resizeMode="contain" style={styles.fill} />
        </ScrollView>
      </FullScreenModal>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
