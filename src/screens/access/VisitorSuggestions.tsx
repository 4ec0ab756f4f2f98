import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { MINUTE_MS } from '../../domain/time';
import type { AccessRecord } from '../../domain/types';
import {
  findSimilarPlates,
  listLatestEntries,
  suggestEntries,
} from '../../domain/visitorSuggestions';
import { useNow } from '../../hooks/useNow';
import { useFocusedRecords } from '../../hooks/useRecords';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { SuggestionRow } from './SuggestionRow';

const NO_RECORDS: readonly AccessRecord[] = [];

interface VisitorSuggestionsProps extends Pick<AccessRecord, 'direction' | 'subject'> {
  query: string;
  entriesOnSite: readonly AccessRecord[];
  isSaving: boolean;
  onPick: (entry: AccessRecord) => void;
}

/**
 * Suggests earlier visitors once the user types. An exit suggests those on site from the start, and
 * says so when none of them matches, since a mistyped exit leaves its visitor on the list.
 */
export function VisitorSuggestions(props: VisitorSuggestionsProps) {
  const { direction, subject, query, entriesOnSite, isSaving, onPick } = props;
  const { t } = useTranslation('access');
  // Deferred, so the visitors are listed after the form's first paint and before the first key.
  const records = useValueAfterPaint(useFocusedRecords('access', isSaving), NO_RECORDS);
  const latestEntries = useMemo(() => listLatestEntries(records), [records]);
  const nowMs = useNow(MINUTE_MS);
  const earlierEntries = query.trim() === '' ? NO_RECORDS : latestEntries;
  const candidates = direction === 'out' ? entriesOnSite : earlierEntries;
  const matches = useMemo(
    () => suggestEntries(candidates, query, subject),
    [candidates, query, subject],
  );
  const isUnmatchedExit = direction === 'out' && query.trim() !== '' && matches.length === 0;
  const entries = isUnmatchedExit ? findSimilarPlates(entriesOnSite, query) : matches;

  return (
    <>
      {isUnmatchedExit && (
        <Banner
          isInline
          message={t(entries.length > 0 ? 'notice.similarPlate' : 'notice.notOnSite')}
        />
      )}
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry) => (
            <SuggestionRow
              key={entry.id}
              entry={entry}
              isOnSite={entriesOnSite.includes(entry)}
              nowMs={nowMs}
              onPress={() => onPick(entry)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
