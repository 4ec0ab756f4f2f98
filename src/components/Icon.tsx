import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { getForegroundColor, type ForegroundTone } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
  /** A theme colour that no tone covers. Overrides `tone`. */
  color?: string;
}

/** Decorative: screen readers skip it, so its meaning belongs in a text or a label. */
export function Icon({ name, size = 22, tone = 'default', color }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getForegroundColor(theme, tone)}
    />
  );
}
