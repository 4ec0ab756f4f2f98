import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFacility } from '../../hooks/useFacility';
import { createThemedStyles } from '../../styles/createThemedStyles';

const MAX_FONT_SCALE = 1.4;

export function FacilitySwitcher() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const { name } = useFacility();
  return (
    <Touchable
      role="button"
      aria-label={`${t('facility')} ${name}`}
      accessibilityHint={t('switchFacilityHint')}
      onPress={() => navigation.navigate('FacilityPicker')}
      style={styles.switcher}
    >
      <Text variant="footnote" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('facility')}
      </Text>
      <View style={styles.nameRow}>
        <Text
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={20} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  switcher: { flex: 1, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
