import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { getEventTime } from '../../domain/records';
import type { LogRecord } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useRecordDescription } from './useRecordDescription';

/** The top card of the detail: who or what, and when. A note's text is shown whole. */
export function RecordSummary({ record }: { record: LogRecord }) {
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const { title, icon, tone } = useRecordDescription(record);
  const timeText = formatDateTime(getEventTime(record));

  if (record.kind === 'log-note') {
    return (
      <Card>
        <View style={styles.heading}>
          <IconTile icon={icon} tone={tone} />
          <Text variant="bodyStrong" style={styles.texts}>
            {timeText}
          </Text>
        </View>
        <Text selectable tone={record.isVoided ? 'secondary' : 'default'}>
          {title}
        </Text>
      </Card>
    );
  }
  return (
    <Card style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={52} />
      <View style={styles.texts}>
        <Text
          selectable
          variant="title"
          maxFontSizeMultiplier={1.5}
          style={record.isVoided && styles.struckThrough}
        >
          {title}
        </Text>
        <Text tone="secondary">{timeText}</Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
}));
