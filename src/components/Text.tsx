import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { getForegroundColor, type ForegroundTone, type TextVariant } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  /** Defaults to 'left', also for a name in a right-to-left script. */
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for times and counts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  align = 'left',
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        theme.typography[variant],
        { color: getForegroundColor(theme, tone), textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
