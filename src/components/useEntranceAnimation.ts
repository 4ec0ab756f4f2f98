import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../styles/useReducedMotion';

const ENTRANCE_DURATION_MS = 220;

/**
 * Animates from mount: `opacity` from 0 to 1, and `translateY` from `distance` points to 0.
 * With reduced motion only the opacity changes.
 */
export function useEntranceAnimation(distance: number) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : distance, 0],
  });
  return { opacity, transform: [{ translateY }] };
}
