import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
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
  onPress: () => void;
}

export function ChoiceRow({ role, label, description, icon, isChecked, onPress }: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={onPress}
      feedback="highlight"
      style={styles.row}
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
}));
