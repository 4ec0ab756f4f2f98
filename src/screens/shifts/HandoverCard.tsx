import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getNotePreview, listHandovers } from '../../domain/handover';
import type { Facility, Shift } from '../../domain/types';
import { useFacility } from '../../hooks/useFacility';
import { useRecords } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectOpenShift } from '../../store/selectors/records';
import { NoteBlock } from './NoteBlock';

/** During a shift, shows the notes left for it and the facility's standing instructions. */
export function HandoverCard() {
  const facility = useFacility();
  const openShift = useAppSelector(selectOpenShift);
  return openShift ? <HandoverNotes facility={facility} openShift={openShift} /> : null;
}

function HandoverNotes({ facility, openShift }: { facility: Facility; openShift: Shift }) {
  const { t } = useTranslation('shifts');
  const { formatDateTime } = useFormat();
  const shifts = useRecords('shift');
  const handovers = useMemo(() => listHandovers(shifts, openShift), [shifts, openShift]);
  const [isExpanded, setIsExpanded] = useState(false);
  const { instructions } = facility;

  if (handovers.length === 0 && !instructions) {
    return null;
  }
  const texts = [...handovers.map(({ note }) => note), instructions ?? ''];
  const isExpandable = texts.some((text) => getNotePreview(text) !== text);
  const getVisibleText = (text: string) => (isExpanded ? text : getNotePreview(text));

  return (
    <Card variant="accent">
      {handovers.map(({ shiftId, authorName, endMs, note }) => (
        <NoteBlock
          key={shiftId}
          icon="swap-horizontal"
          tone="warning"
          title={t('handover.note')}
          caption={`${authorName} · ${formatDateTime(endMs)}`}
          text={getVisibleText(note)}
        />
      ))}
      {instructions ? (
        <NoteBlock
          icon="clipboard-text-outline"
          tone="accent"
          title={t('handover.instructions')}
          text={getVisibleText(instructions)}
        />
      ) : null}
      {isExpandable && (
        <Button
          variant="text"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'handover.showLess' : 'handover.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

// The button's 48 pt target overlaps the card's gap and padding.
const styles = StyleSheet.create({ toggle: { marginVertical: -12 } });
