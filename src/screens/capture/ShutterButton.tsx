import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useTheme } from '../../styles/ThemeProvider';

const SHUTTER_SIZE = 76;

export function ShutterButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={t('camera.take')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  ring: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radii.full,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
}));
