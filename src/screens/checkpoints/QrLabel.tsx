import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatQrContent } from '../../domain/checkpointCode';
import type { Checkpoint } from '../../domain/types';
import { useFacility } from '../../hooks/useFacility';
import { createQrPath } from '../../services/qrCode';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { lightTheme } from '../../styles/theme';

const QR_CODE_SIZE = 245;

/** The checkpoint's QR code and names. The code is dark on white in both themes, for scanners. */
export function QrLabel({ checkpoint }: { checkpoint: Checkpoint }) {
  const { t } = useTranslation('checkpoints');
  const styles = useStyles();
  const facilityName = useFacility().name;
  const qrContent = formatQrContent(checkpoint);
  const { path, size } = useMemo(() => createQrPath(qrContent), [qrContent]);
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('detail.qrCode', { name: checkpoint.name })}
        style={styles.code}
      >
        <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
          <Path d={path} fill={lightTheme.colors.text} />
        </Svg>
      </View>
      <View>
        <Text role="heading" variant="subtitle" align="center">
          {checkpoint.name}
        </Text>
        <Text variant="secondary" tone="secondary" align="center">
          {facilityName}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  code: { alignSelf: 'center', backgroundColor: lightTheme.colors.surface, borderRadius: radii.md },
}));
