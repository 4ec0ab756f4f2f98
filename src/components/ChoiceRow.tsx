import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowFrame, type RowPosition } from './RowFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof INDICATOR_ICONS;
  label: string;
  description?: string;
  icon?: IconName;
  isChecked: boolean;
  isDisabled?: boolean;
  position?: RowPosition;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  label,
  description,
  icon,
  isChecked,
  isDisabled,
  position,
  onPress,
}: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <RowFrame position={position}>
      <Touchable
        role={role}
        aria-label={label}
        accessibilityHint={description}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={onPress}
        feedback="highlight"
        style={[styles.row, isDisabled && styles.disabled]}
      >
        {icon && <IconTile icon={icon} />}
        <View style={styles.texts}>
          <Text variant="bodyMedium">{label}</Text>
          {description ? (
            <Text variant="secondary" tone="secondary">
              {description}
            </Text>
          ) : null}
        </View>
        <Icon
          name={INDICATOR_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={24}
          tone={isChecked ? 'accent' : 'secondary'}
        />
      </Touchable>
    </RowFrame>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.45 },
}));
