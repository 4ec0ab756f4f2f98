import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { Checkpoint } from '../../domain/types';
import { useDevice } from '../../hooks/useEnvironment';
import { reportError } from '../../services/reportError';
import { RoundSummary } from './RoundSummary';
import { RouteList } from './RouteList';
import { ScanResultHeading } from './ScanResultHeading';
import type { CameraAccessError } from './useCameraAccess';
import type { ScanAttemptResult } from './useScanRecorder';

interface CheckpointPickerProps {
  error: CameraAccessError;
  result: ScanAttemptResult | null;
  onSelect(checkpoint: Checkpoint): void;
  onRetryCamera(): void;
  onClose(): void;
}

/** Replaces the scanner when the camera cannot be used. */
export function CheckpointPicker({
  error,
  result,
  onSelect,
  onRetryCamera,
  onClose,
}: CheckpointPickerProps) {
  const { t } = useTranslation(['patrol', 'common']);
  const { permissions } = useDevice();
  const actionByError = {
    requestable: { label: t('manual.allowCamera'), onPress: onRetryCamera },
    blocked: {
      label: t('common:actions.openSettings'),
      onPress: () => void permissions.openSettings().catch(reportError),
    },
    failed: { label: t('common:actions.retry'), onPress: onRetryCamera },
    unavailable: undefined,
  };

  return (
    <Screen
      title={t('scan.title')}
      onClose={onClose}
      body="plain"
      banner={
        <Banner
          icon="camera-off-outline"
          message={t(`manual.error.${error}`)}
          action={actionByError[error]}
        />
      }
      footer={
        result && (
          <>
            <ScanResultHeading result={result} />
            <RoundSummary />
            <Button label={t('common:actions.done')} onPress={onClose} />
          </>
        )
      }
    >
      <RouteList
        header={
          <View>
            <SectionHeader title={t('manual.prompt')} />
            <Text variant="secondary" tone="secondary">
              {t('manual.hint')}
            </Text>
          </View>
        }
        onSelect={onSelect}
      />
    </Screen>
  );
}
