import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { TorchButton } from '../capture/TorchButton';
import { APPEARANCE_BY_STATUS } from './ScanResultHeading';
import type { ScanAttemptResult } from './useScanRecorder';

const MAX_FRAME_SIZE = 240;

interface ScannerViewfinderProps {
  isCameraGranted: boolean;
  resultStatus: ScanAttemptResult['status'] | undefined;
  onCodeScanned(qrContent: string): void;
  onCameraError(): void;
  onClose(): void;
}

/** The camera picture with its header, torch and aiming frame. Render it in the dark theme. */
export function ScannerViewfinder({
  isCameraGranted,
  resultStatus,
  onCodeScanned,
  onCameraError,
  onClose,
}: ScannerViewfinderProps) {
  const { t } = useTranslation('patrol');
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const { ScannerView } = useDevice().camera;
  const isFocused = useIsFocused();
  const isForeground = useAppSelector((state) => state.connection.isForeground);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const borderColor = resultStatus
    ? tones[APPEARANCE_BY_STATUS[resultStatus].tone].foreground
    : colors.onPrimary;

  return (
    <View style={styles.viewfinder}>
      <Header
        isTransparent
        title={t('scan.title')}
        onClose={onClose}
        actions={hasTorch && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      />
      <View style={styles.target}>
        {isCameraGranted && (
          <View style={StyleSheet.absoluteFill}>
            <ScannerView
              isActive={isFocused && isForeground}
              isTorchOn={isTorchOn}
              onReady={(capabilities) => setHasTorch(capabilities.hasTorch)}
              onError={onCameraError}
              onCodeScanned={onCodeScanned}
            />
          </View>
        )}
        <View style={[styles.frame, { borderColor }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  viewfinder: { flex: 1, backgroundColor: colors.background },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: spacing.sm + radii.lg,
  },
  frame: {
    height: '100%',
    maxHeight: MAX_FRAME_SIZE,
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radii.lg,
    // A wide spread dims the picture around the frame.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
}));
