import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal } from '../../components/FullScreenModal';
import { Header } from '../../components/Header';
import type { PermissionStatus } from '../../device/permissions';
import { ThemeProvider } from '../../styles/ThemeProvider';
import { CameraError } from './CameraError';
import { PhotoCamera } from './PhotoCamera';

interface CameraModalProps {
  permissionStatus: PermissionStatus | null;
  onUsePhoto: (uri: string) => Promise<void>;
  onClose: () => void;
}

/** The camera, or the reason why it cannot start. It starts once Settings grants the permission. */
export function CameraModal({ permissionStatus, onUsePhoto, onClose }: CameraModalProps) {
  const { t } = useTranslation('capture');
  const [hasFailed, setHasFailed] = useState(false);
  const [photoUri, setPhotoUri] = useState<string | undefined>();
  const deniedCause = permissionStatus === 'unavailable' ? 'unavailable' : 'blocked';
  const isGranted = permissionStatus === 'granted';
  // A photo under review needs no camera, so a failure shows only after Retake.
  const isFailureShown = hasFailed && photoUri === undefined;
  return (
    <ThemeProvider preference="dark">
      <FullScreenModal label={t('camera.title')} onClose={onClose}>
        {isGranted && !isFailureShown ? (
          <PhotoCamera
            photoUri={photoUri}
            onPhotoChange={setPhotoUri}
            onUsePhoto={onUsePhoto}
            onCameraError={() => setHasFailed(true)}
            onClose={onClose}
          />
        ) : (
          <>
            <Header title={t('camera.title')} onClose={onClose} isTransparent />
            <CameraError
              cause={isGranted ? 'failed' : deniedCause}
              onRetry={() => setHasFailed(false)}
              onClose={onClose}
            />
          </>
        )}
      </FullScreenModal>
    </ThemeProvider>
  );
}
