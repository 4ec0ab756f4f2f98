import { useEffect, useState } from 'react';
import {
  Keyboard,
  Platform,
  StyleSheet,
  View,
  type KeyboardEventName,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Only iOS emits the `Will` events, which carry the keyboard's animation. */
const KEYBOARD_EVENT_NAMES: KeyboardEventName[] = [
  'keyboardWillShow',
  'keyboardDidShow',
  'keyboardWillHide',
  'keyboardDidHide',
];

/** The distance from the window's bottom edge to the keyboard's top edge; 0 while it is closed. */
function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [metrics, setMetrics] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : null));

  useEffect(() => {
    const subscriptions = KEYBOARD_EVENT_NAMES.map((name) =>
      Keyboard.addListener(name, (event) => {
        if (name.includes('Will')) Keyboard.scheduleLayoutAnimation(event);
        setMetrics(name.endsWith('Show') ? event.endCoordinates : null);
      }),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (!metrics) return 0;
  // Android reports the height above the navigation bar.
  return metrics.height + (Platform.OS === 'android' ? insets.bottom : 0);
}

interface KeyboardSpacerProps {
  /** The distance from the spacer's bottom edge to the window's. */
  bottomOffset?: number;
  minHeight?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * Ends a column and takes the space that the keyboard covers. Unlike `KeyboardAvoidingView`, it
 * allows for a keyboard that is open before it mounts, as when one form leads to another.
 */
export function KeyboardSpacer({ bottomOffset = 0, minHeight = 0, style }: KeyboardSpacerProps) {
  const height = Math.max(useKeyboardHeight() - bottomOffset, minHeight);
  return <View style={[styles.spacer, style, { height }]} />;
}

const styles = StyleSheet.create({ spacer: { pointerEvents: 'none' } });
