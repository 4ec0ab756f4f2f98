import { shallowEqual } from 'react-redux';

import { useFacility } from '../../hooks/useFacility';
import { useAppSelector } from '../../hooks/useStore';
import { selectLoadedFromMs, selectRecords } from '../../store/selectors/records';
import { listFilterKinds, type RecordFilter } from './recordFilters';

/** Returns one newest-first list for each kind of `filter`, and the time from which all are loaded. */
export function useLoadedRecords(filter: RecordFilter) {
  const facilityId = useFacility().id;
  const kinds = listFilterKinds(filter);
  const lists = useAppSelector(
    (state) => kinds.map((kind) => selectRecords(state, facilityId, kind)),
    shallowEqual,
  );
  const loadedFromMs = useAppSelector((state) => selectLoadedFromMs(state, facilityId, kinds));
  return { lists, loadedFromMs };
}
