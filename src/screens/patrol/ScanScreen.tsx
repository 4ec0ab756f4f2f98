import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useActiveCheckpoints } from '../../hooks/useCheckpoints';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsSupervisor } from '../../store/selectors/account';
import { ThemeProvider } from '../../styles/ThemeProvider';
import { CheckpointPicker } from './CheckpointPicker';
import { RoundSummary } from './RoundSummary';
import { ScannerPrompt } from './ScannerPrompt';
import { ScannerSheet } from './ScannerSheet';
import { ScannerViewfinder } from './ScannerViewfinder';
import { ScanResultHeading } from './ScanResultHeading';
import { useCameraAccess } from './useCameraAccess';
import { useScanRecorder } from './useScanRecorder';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation(['patrol', 'common']);
  const camera = useCameraAccess();
  const { result, isBusy, recordQrCode, recordManually, clearResult } = useScanRecorder();
  const hasCheckpoints = useActiveCheckpoints().length > 0;
  const isSupervisor = useAppSelector(selectIsSupervisor);

  if (camera.error) {
    return (
      <CheckpointPicker
        error={camera.error}
        result={result}
        onSelect={recordManually}
        onRetryCamera={camera.retryCamera}
        onClose={navigation.goBack}
      />
    );
  }

  const resultButtons = (
    <>
      <Button
        label={result && 'scan' in result ? t('scan.next') : t('scan.again')}
        onPress={clearResult}
      />
      <Button label={t('common:actions.done')} variant="secondary" onPress={navigation.goBack} />
    </>
  );
  const addButton = !hasCheckpoints && isSupervisor && (
    <Button
      label={t('empty.add')}
      icon="plus"
      onPress={() => navigation.replace('AddCheckpoints')}
    />
  );

  return (
    <View style={styles.screen}>
      <ThemeProvider preference="dark">
        <ScannerViewfinder
          isCameraGranted={camera.isGranted}
          resultStatus={result?.status}
          onCodeScanned={recordQrCode}
          onCameraError={camera.reportCameraFailure}
          onClose={navigation.goBack}
        />
      </ThemeProvider>
      <ScannerSheet footer={result ? resultButtons : addButton}>
        {result ? (
          <ScanResultHeading result={result} />
        ) : (
          <ScannerPrompt hasCheckpoints={hasCheckpoints} isBusy={isBusy} />
        )}
        {(!result || 'scan' in result) && <RoundSummary />}
      </ScannerSheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
