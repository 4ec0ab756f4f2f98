import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Labels shrink by one point where the window gives each option less than this width. */
const MIN_OPTION_WIDTH = 72;

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Options that do not fit on one line, as with a large font, wrap to the next. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isDense = useWindowDimensions().width / options.length < MIN_OPTION_WIDTH;
  return (
    <View role="radiogroup" aria-label={label} collapsable={false} style={[styles.track, style]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.thumb, isChecked && styles.checkedThumb]}>
              <Text
                variant="label"
                tone={isChecked ? 'onPrimary' : 'secondary'}
                align="center"
                style={[isDense && styles.denseLabel, isChecked && styles.checkedLabel]}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, typography, spacing, radii }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  // The target covers the track's border, so that both are 48 pt high.
  option: { flexGrow: 1, marginVertical: -1, paddingVertical: 5 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  checkedThumb: { backgroundColor: colors.primary },
  denseLabel: { fontSize: typography.footnote.fontSize },
  checkedLabel: { fontFamily: fonts.semiBold },
}));
