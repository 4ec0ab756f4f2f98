import { shallowEqual } from 'react-redux';

import { useFacility } from '../../hooks/useFacility';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectLoadedFromMs, selectRecords } from '../../store/selectors/records';
import { listFilterKinds, type RecordFilter } from './recordFilters';

/** Returns one newest-first list for each kind of `filter`, and the time from which all are loaded. */
export function useLoadedRecords(filter: RecordFilter) {
  const facilityId = useFacility().id;
  const kinds = listFilterKinds(filter);
  const lists = useFocusedSelector(
    (state) => kinds.map((kind) => selectRecords(state, facilityId, kind)),
    shallowEqual,
  );
  const loadedFromMs = useFocusedSelector((state) => selectLoadedFromMs(state, facilityId, kinds));
  return { lists, loadedFromMs };
}
