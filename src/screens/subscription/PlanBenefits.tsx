import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/createThemedStyles';

const BENEFITS = [
  { name: 'recording', icon: 'clipboard-text-outline', tone: 'accent' },
  { name: 'team', icon: 'account-group-outline', tone: 'patrol' },
  { name: 'history', icon: 'shield-check-outline', tone: 'success' },
] as const;

export function PlanBenefits() {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={t('included.title')} isSubtle />
      <Card>
        {BENEFITS.map(({ name, icon, tone }) => (
          <View key={name} style={styles.row}>
            <IconTile icon={icon} tone={tone} />
            <Text variant="secondary" style={styles.text}>
              {t(`included.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
