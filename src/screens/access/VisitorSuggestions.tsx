import { useMemo } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { MINUTE_MS } from '../../domain/time';
import type { AccessRecord } from '../../domain/types';
import { listLatestEntries, suggestEntries } from '../../domain/visitorSuggestions';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { SuggestionRow } from './SuggestionRow';

interface VisitorSuggestionsProps extends Pick<AccessRecord, 'direction' | 'subject'> {
  query: string;
  entriesOnSite: readonly AccessRecord[];
  onPick: (entry: AccessRecord) => void;
}

/** Suggests earlier visitors once the user types. An exit suggests those on site from the start. */
export function VisitorSuggestions(props: VisitorSuggestionsProps) {
  const { direction, subject, query, entriesOnSite, onPick } = props;
  const records = useRecords('access');
  const nowMs = useNow(MINUTE_MS);
  const needsHistory = direction === 'in' && query.trim() !== '';
  const earlierEntries = useMemo(
    () => (needsHistory ? listLatestEntries(records) : []),
    [needsHistory, records],
  );
  const candidates = direction === 'out' ? entriesOnSite : earlierEntries;
  const entries = useMemo(
    () => suggestEntries(candidates, query, subject),
    [candidates, query, subject],
  );

  if (entries.length === 0) {
    return null;
  }
  return (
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
  );
}
