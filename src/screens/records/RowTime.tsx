import { isSameDay } from 'date-fns';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/FormatProvider';

const MAX_FONT_SCALE = 1.4;

interface RowTimeProps {
  time: string;
  /** Given in a list without day headings. A time of another day then shows its date too. */
  todayStartMs?: number;
}

export function RowTime({ time, todayStartMs }: RowTimeProps) {
  const { formatShortDate, formatTime } = useFormat();
  const textProps = {
    tone: 'secondary',
    align: 'right',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View>
      {todayStartMs !== undefined && !isSameDay(time, todayStartMs) && (
        <Text variant="caption" {...textProps}>
          {formatShortDate(time, todayStartMs)}
        </Text>
      )}
      <Text variant="footnote" isTabular {...textProps}>
        {formatTime(time)}
      </Text>
    </View>
  );
}
