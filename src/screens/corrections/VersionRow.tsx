import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { isStoredRecord } from '../../domain/records';
import type { DutyRecord } from '../../domain/types';
import { getVersionAction } from '../../domain/versions';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { listRecordFields, type RecordField } from '../records/listRecordFields';

const TILE_BY_ACTION = {
  created: { icon: 'plus', tone: 'neutral' },
  corrected: { icon: 'pencil-outline', tone: 'accent' },
  voided: { icon: 'cancel', tone: 'danger' },
  closed: { icon: 'clock-out', tone: 'neutral' },
} as const;

interface VersionRowProps {
  version: DutyRecord;
  /** The version that this one revised. Without it, no changes are listed. */
  baseVersion: DutyRecord | undefined;
  isCurrent: boolean;
}

export function VersionRow({ version, baseVersion, isCurrent }: VersionRowProps) {
  const { t } = useTranslation('corrections');
  const { formatDateTime } = useFormat();
  const styles = useStyles();
  const action = getVersionAction(version);
  return (
    <View style={styles.row}>
      <IconTile {...TILE_BY_ACTION[action]} size={32} />
      <View style={styles.content}>
        <View>
          <Text variant="action">
            {t(`history.action.${action}`, { name: version.editorName ?? version.authorName })}
          </Text>
          <View style={styles.timeLine}>
            <Text variant="secondary" tone="secondary" isTabular>
              {formatDateTime(version.revisedAt ?? version.createdAt)}
            </Text>
            {isCurrent && <Badge isCompact label={t('history.current')} />}
            {!isStoredRecord(version) && (
              <Badge isCompact tone="warning" label={t('history.unsent')} />
            )}
          </View>
        </View>
        {version.correctionReason !== null && (
          <Text variant="secondary">
            {t('history.reason', { reason: version.correctionReason })}
          </Text>
        )}
        {baseVersion && <FieldChanges version={version} baseVersion={baseVersion} />}
      </View>
    </View>
  );
}

function FieldChanges({ version, baseVersion }: { version: DutyRecord; baseVersion: DutyRecord }) {
  const { t } = useTranslation('records');
  const formatters = useFormat();
  const baseFields = listRecordFields(baseVersion, t, formatters);
  return listRecordFields(version, t, formatters).map((field, index) => {
    const baseValue = baseFields[index]?.value ?? null;
    return (
      baseValue !== field.value && (
        <FieldChange key={field.name} field={field} baseValue={baseValue} />
      )
    );
  });
}

function FieldChange({ field, baseValue }: { field: RecordField; baseValue: string | null }) {
  const { t } = useTranslation('corrections');
  const styles = useStyles();
  const before = baseValue ?? t('history.emptyValue');
  const after = field.value ?? t('history.emptyValue');
  return (
    <View
      accessible
      role="group"
      aria-label={t('history.change', { label: field.label, before, after })}
      style={styles.change}
    >
      <Text variant="caption" tone="secondary">
        {field.label}
      </Text>
      {baseValue !== null && (
        <Text variant="secondary" tone="secondary" style={styles.struckThrough}>
          {baseValue}
        </Text>
      )}
      {field.value !== null && <Text variant="labelStrong">{field.value}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  change: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  struckThrough: { textDecorationLine: 'line-through' },
}));
