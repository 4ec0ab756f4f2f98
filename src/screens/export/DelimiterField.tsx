import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useFieldStyles } from '../../components/useFieldStyles';
import type { Delimiter } from '../../services/export/csv';

interface DelimiterFieldProps {
  delimiter: Delimiter;
  onChange: (delimiter: Delimiter) => void;
}

export function DelimiterField({ delimiter, onChange }: DelimiterFieldProps) {
  const { t } = useTranslation('export');
  const fieldStyles = useFieldStyles();
  return (
    <View style={fieldStyles.field}>
      <Text aria-hidden variant="label" tone="secondary">
        {t('separator.label')}
      </Text>
      <SegmentedControl<Delimiter>
        label={t('separator.label')}
        options={[
          { value: ',', label: t('separator.comma') },
          { value: ';', label: t('separator.semicolon') },
        ]}
        value={delimiter}
        onChange={onChange}
      />
      <Text variant="footnote" tone="secondary">
        {t(delimiter === ',' ? 'separator.commaHint' : 'separator.semicolonHint')}
      </Text>
    </View>
  );
}
