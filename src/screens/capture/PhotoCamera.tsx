import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Header } from '../../components/Header';
import { useControlRowStyles } from '../../components/useControlRowStyles';
import type { PhotoCameraHandle } from '../../device/camera';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { ShutterButton } from './ShutterButton';
import { TorchButton } from './TorchButton';

/** Fits the shutter, so that the picture keeps its size between the two steps. */
const CONTROLS_MIN_HEIGHT = 124;

interface PhotoCameraProps {
  /** The camera's temporary file while it is under review. */
  photoUri: string | undefined;
  onPhotoChange: (photoUri: string | undefined) => void;
  /** After a rejection the photo stays, with the cause. */
  onUsePhoto: (uri: string) => Promise<void>;
  onCameraError: () => void;
  onClose: () => void;
}

/** The viewfinder, then the review of its photo. Mount it only with the permission granted. */
export function PhotoCamera({
  photoUri,
  onPhotoChange,
  onUsePhoto,
  onCameraError,
  onClose,
}: PhotoCameraProps) {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const rowStyles = useControlRowStyles();
  const { PhotoView } = useDevice().camera;
  const isForeground = useAppSelector((state) => state.connection.isForeground);
  const { runAction, isBusy, errorMessage } = useAction();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const takePhoto = () =>
    runAction(async () => onPhotoChange(await cameraRef.current?.capturePhoto()));
  const torchButton = capabilities?.hasTorch && !photoUri && (
    <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
  );

  return (
    <>
      <Header title={t('camera.title')} onClose={onClose} actions={torchButton} isTransparent />
      <View style={styles.picture}>
        <PhotoView
          ref={cameraRef}
          isActive={isForeground}
          isTorchOn={isTorchOn && !photoUri}
          onReady={setCapabilities}
          onError={onCameraError}
        />
        {photoUri && (
          <View style={[StyleSheet.absoluteFill, styles.picture]}>
            <Image
              alt={t('camera.review')}
              source={{ uri: photoUri }}
              resizeMode="contain"
              style={styles.fill}
            />
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <ErrorText message={errorMessage} />
        {photoUri ? (
          <View style={rowStyles.row}>
            <Button
              label={t('camera.retake')}
              variant="secondary"
              isDisabled={isBusy}
              onPress={() => onPhotoChange(undefined)}
              style={rowStyles.control}
            />
            <Button
              label={t('camera.use')}
              isBusy={isBusy}
              onPress={() => runAction(() => onUsePhoto(photoUri))}
              style={rowStyles.control}
            />
          </View>
        ) : (
          <ShutterButton isBusy={isBusy || !capabilities} onPress={takePhoto} />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  controls: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: CONTROLS_MIN_HEIGHT,
    padding: spacing.lg,
  },
}));
