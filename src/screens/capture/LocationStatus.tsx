import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { LocationState } from '../../hooks/useLocation';
import { useFormat } from '../../i18n/FormatProvider';

const ICON_BY_STATUS = {
  searching: 'crosshairs',
  found: 'crosshairs-gps',
  'not-found': 'crosshairs-question',
  off: 'crosshairs-off',
} as const;

/** One line above a form's Save button. No state is an error: the record saves in each. */
export function LocationStatus({ state }: { state: LocationState }) {
  const { t } = useTranslation('capture');
  const { formatNumber } = useFormat();
  const tone = state.status === 'found' ? 'success' : 'secondary';
  return (
    <View style={styles.row}>
      <Icon name={ICON_BY_STATUS[state.status]} size={16} tone={tone} />
      <Text variant="secondary" tone={tone} maxFontSizeMultiplier={1.4} style={styles.text}>
        {state.status === 'found'
          ? t('location.found', { accuracy: formatNumber(Math.ceil(state.loc.accuracyM)) })
          : t(`location.${state.status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
