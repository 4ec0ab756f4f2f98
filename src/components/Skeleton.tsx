import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useReducedMotion } from '../styles/useReducedMotion';
import { ListGroup } from './ListGroup';

const PULSE_DURATION_MS = 800;

/** Placeholder rows for a list's first load. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const createFade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([createFade(0.45), createFade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, { opacity }]}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, index % 2 === 0 ? styles.medium : styles.short]} />
              <View style={[styles.line, styles.long]} />
            </View>
          </Animated.View>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.md,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    backgroundColor: colors.skeleton,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.full, backgroundColor: colors.skeleton },
  short: { width: '35%' },
  medium: { width: '50%' },
  long: { width: '72%', height: 10 },
}));
