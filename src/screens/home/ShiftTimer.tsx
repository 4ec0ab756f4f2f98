import { Text } from '../../components/Text';
import { SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/FormatProvider';

/** The time since `startAt`. It holds the ticking state, so each second re-renders only this text. */
export function ShiftTimer({ startAt }: { startAt: string }) {
  const { formatTimer } = useFormat();
  const nowMs = useNow(SECOND_MS);
  return (
    <Text role="timer" variant="timer" tone="onPrimary" isTabular maxFontSizeMultiplier={1.4}>
      {formatTimer(nowMs - Date.parse(startAt))}
    </Text>
  );
}
