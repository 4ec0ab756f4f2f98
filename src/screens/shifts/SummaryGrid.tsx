import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ShiftSummary } from '../../domain/shiftActivity';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** The width that a figure's label needs at the normal font size. */
const MIN_CELL_WIDTH = 110;

const APPEARANCES = {
  entries: { name: 'login', tone: 'success' },
  exits: { name: 'logout', tone: 'accent' },
  onSite: { name: 'account-group-outline', tone: 'accent' },
  notes: { name: 'note-edit-outline', tone: 'warning' },
  rounds: { name: 'map-marker-path', tone: 'patrol' },
  scanned: { name: 'qrcode-scan', tone: 'patrol' },
  missed: { name: 'map-marker-alert-outline', tone: 'warning' },
  remaining: { name: 'map-marker-outline', tone: 'patrol' },
} as const;

type Figure = [name: keyof typeof APPEARANCES, count: number];

interface SummaryGridProps {
  summary: ShiftSummary;
  /** Given at clock-out, where it replaces the count of rounds. */
  onSiteCount?: number;
  /** The shift goes on, so an unscanned checkpoint is not missed yet. */
  isInProgress?: boolean;
}

function listFigures({ summary, onSiteCount, isInProgress }: SummaryGridProps): Figure[] {
  const figures: Figure[] = [
    ['entries', summary.entryCount],
    ['exits', summary.exitCount],
  ];
  if (onSiteCount !== undefined) {
    figures.push(['onSite', onSiteCount]);
  }
  figures.push(['notes', summary.noteCount]);
  if (summary.scanCount > 0 || summary.missedCheckpoints.length > 0) {
    if (onSiteCount === undefined) {
      figures.push(['rounds', summary.completeRoundCount]);
    }
    figures.push(
      ['scanned', summary.scanCount],
      [isInProgress ? 'remaining' : 'missed', summary.missedCheckpoints.length],
    );
  }
  return figures;
}

/** The counts of a shift. Those of the patrol are left out at a facility with no checkpoints. */
export function SummaryGrid(props: SummaryGridProps) {
  const { t } = useTranslation('shifts');
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const figures = listFigures(props);
  const hasThreeColumns = figures.length % 3 === 0 && width / fontScale >= 3 * MIN_CELL_WIDTH;
  return (
    <View style={styles.grid}>
      {figures.map(([name, count]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${formatNumber(count)} ${t(`summary.${name}`, { count })}`}
          style={[styles.cell, hasThreeColumns ? styles.third : styles.half]}
        >
          <View style={styles.figure}>
            <Text variant="title" isTabular>
              {formatNumber(count)}
            </Text>
            <Icon {...APPEARANCES[name]} size={20} />
          </View>
          <Text variant="footnote" tone="secondary" maxFontSizeMultiplier={1.8}>
            {t(`summary.${name}`, { count })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  // The background shows through the gaps as dividers.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  cell: { flexGrow: 1, padding: spacing.md, backgroundColor: colors.surface },
  third: { flexBasis: '30%' },
  half: { flexBasis: '45%' },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
