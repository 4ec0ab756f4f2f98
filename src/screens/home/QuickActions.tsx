import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { Tone } from '../../styles/theme';
import { CardRow } from './CardRow';

/** Below this window width, the tile and the label shrink so that no word breaks. */
const MIN_REGULAR_WIDTH = 360;

interface QuickActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onOpen: () => void;
}

function QuickAction({ label, icon, tone, onOpen }: QuickActionProps) {
  const styles = useStyles();
  const checkCanRecord = useRecordingGuard();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <Card
      label={label}
      onPress={() => checkCanRecord() && onOpen()}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      <IconTile icon={icon} tone={tone} size={isNarrow ? 32 : undefined} />
      <Text variant={isNarrow ? 'labelStrong' : 'action'} style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

export function QuickActions() {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  return (
    <>
      <CardRow>
        <QuickAction
          label={t('actions.entry')}
          icon="login"
          tone="success"
          onOpen={() => navigate('NewAccess', { direction: 'in' })}
        />
        <QuickAction
          label={t('actions.exit')}
          icon="logout"
          tone="accent"
          onOpen={() => navigate('NewAccess', { direction: 'out' })}
        />
      </CardRow>
      <CardRow>
        <QuickAction
          label={t('actions.scan')}
          icon="qrcode-scan"
          tone="patrol"
          onOpen={() => navigate('Scan')}
        />
        <QuickAction
          label={t('actions.note')}
          icon="note-edit-outline"
          tone="warning"
          onOpen={() => navigate('NoteEditor')}
        />
      </CardRow>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  narrowCard: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  label: { flex: 1 },
}));
