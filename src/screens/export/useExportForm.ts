import { useState } from 'react';

import { useDevice } from '../../hooks/useEnvironment';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getDefaultDelimiter, type Delimiter } from '../../services/export/csv';
import { selectFacility } from '../../store/selectors/account';
import { updatePreferences } from '../../store/slices/preferences';
import type { Period } from './PeriodField';
import { useExportScopes } from './useExportScopes';

/**
 * Holds the export's choices. With `orgId` it starts at all of that organization's records, and
 * otherwise at this month of the selected facility. `scope` is undefined when there is no facility.
 */
export function useExportForm(orgId: string | undefined) {
  const dispatch = useAppDispatch();
  const { system } = useDevice();
  const scopes = useExportScopes();
  const selectedFacilityId = useAppSelector((state) => selectFacility(state)?.id);
  const savedDelimiter = useAppSelector((state) => state.preferences.csvDelimiter);
  const [localeDelimiter] = useState(() =>
    getDefaultDelimiter(system.getLocaleSettings().languageTags[0]),
  );
  const [period, setPeriod] = useState<Period>(orgId ? 'allTime' : 'thisMonth');
  const [scopeId, setScopeId] = useState(orgId ? undefined : selectedFacilityId);

  return {
    scopes,
    scope:
      scopes.find(({ id }) => id === scopeId) ??
      scopes.find((scope) => !orgId || scope.orgId === orgId),
    setScopeId,
    period,
    setPeriod,
    delimiter: savedDelimiter ?? localeDelimiter,
    setDelimiter: (csvDelimiter: Delimiter) => dispatch(updatePreferences({ csvDelimiter })),
  };
}
