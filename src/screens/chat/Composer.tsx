import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { countCodePoints } from '../../domain/text';
import { MINUTE_MS } from '../../domain/time';
import { MAX_LENGTH } from '../../domain/validation';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectRecordingBlock } from '../../store/selectors/account';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useComposer } from './useComposer';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 13;
const MAX_INPUT_HEIGHT = 5 * LINE_HEIGHT + 2 * VERTICAL_PADDING;
const MAX_LONG_PLACEHOLDER_SCALE = 1.15;
const MIN_COUNTER_LENGTH = 1_800;

export function Composer({ onSent }: { onSent(): void }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const { fontScale } = useWindowDimensions();
  const { text, changeText, sendMessage, error } = useComposer(onSent);
  const nowMs = useNow(MINUTE_MS);
  const isBlocked = useAppSelector((state) => selectRecordingBlock(state, nowMs) !== null);
  const length = countCodePoints(text);

  if (isBlocked) {
    return (
      <View style={styles.readOnly}>
        <Icon name="lock-outline" size={20} tone="secondary" />
        <Text variant="secondary" tone="secondary" style={styles.readOnlyText}>
          {t('readOnly')}
        </Text>
      </View>
    );
  }

  // An empty field is one line high, whatever height its last text needed.
  const emptyStyle = { height: LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING };
  return (
    <View style={styles.composer}>
      <ErrorText message={error} />
      {length >= MIN_COUNTER_LENGTH && (
        <Text variant="footnote" tone="secondary" align="right" isTabular>
          {`${formatNumber(length)} / ${formatNumber(MAX_LENGTH.chatMessage)}`}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.box}>
          <Input
            aria-label={t('placeholder')}
            placeholder={
              fontScale > MAX_LONG_PLACEHOLDER_SCALE ? t('shortPlaceholder') : t('placeholder')
            }
            value={text}
            onChangeText={changeText}
            multiline
            style={[styles.input, text === '' && emptyStyle]}
          />
        </View>
        <IconButton icon="send" variant="primary" label={t('send')} onPress={sendMessage} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.tabPill,
    borderRadius: sizes.touchTarget / 2,
  },
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
  },
  readOnly: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  readOnlyText: { flexShrink: 1 },
}));
