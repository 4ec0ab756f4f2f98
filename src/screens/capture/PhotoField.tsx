import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DashedButton } from '../../components/DashedButton';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../hooks/useAction';
import { useDevice, useServices } from '../../hooks/useEnvironment';
import { usePermission } from '../../hooks/usePermission';
import { reportError } from '../../services/reportError';
import { CameraModal } from './CameraModal';
import { PhotoPreview } from './PhotoPreview';

interface PhotoFieldProps {
  draftPhotoPath: string | null;
  onChange: (draftPhotoPath: string | null) => void;
}

/** A form's optional photo. It removes the file of a photo that it replaces. */
export function PhotoField({ draftPhotoPath, onChange }: PhotoFieldProps) {
  const { t } = useTranslation('capture');
  const { files } = useDevice();
  const { photos } = useServices();
  const { status, requestPermission } = usePermission('camera');
  const { runAction, errorMessage } = useAction();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function openCamera(): void {
    Keyboard.dismiss();
    // The permission stays requestable when the user declines, which needs no further explanation.
    void runAction(async () => setIsCameraOpen((await requestPermission()) !== 'requestable'));
  }

  function replacePhoto(nextPath: string | null): void {
    onChange(nextPath);
    if (draftPhotoPath !== null) {
      files.removePath(draftPhotoPath).catch(reportError);
    }
  }

  async function attachPhoto(cameraUri: string): Promise<void> {
    replacePhoto(await photos.saveDraftPhoto(cameraUri));
    setIsCameraOpen(false);
  }

  return (
    <>
      {draftPhotoPath === null ? (
        <DashedButton icon="camera-outline" label={t('photo.add')} onPress={openCamera} />
      ) : (
        <PhotoPreview
          path={draftPhotoPath}
          onRetake={openCamera}
          onRemove={() => replacePhoto(null)}
        />
      )}
      <ErrorText message={errorMessage} />
      {isCameraOpen && (
        <CameraModal
          permissionStatus={status}
          onUsePhoto={attachPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
