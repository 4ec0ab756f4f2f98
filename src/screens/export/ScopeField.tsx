import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { PickerField } from '../../components/pickers/PickerField';
import type { ExportScope } from './useExportScopes';

interface ScopeFieldProps {
  scopes: ExportScope[];
  selectedScope: ExportScope;
  onChange: (scopeId: string) => void;
}

export function ScopeField({ scopes, selectedScope, onChange }: ScopeFieldProps) {
  const { t } = useTranslation('export');
  return (
    <PickerField
      label={t('facility')}
      icon="office-building-outline"
      valueText={selectedScope.label}
      renderSheet={(closeSheet) => (
        <BottomSheet title={t('facility')} onClose={closeSheet}>
          <ListGroup radioGroupLabel={t('facility')}>
            {scopes.map(({ id, label }) => (
              <ChoiceRow
                key={id}
                role="radio"
                label={label}
                isChecked={id === selectedScope.id}
                onPress={() => {
                  onChange(id);
                  closeSheet();
                }}
              />
            ))}
          </ListGroup>
        </BottomSheet>
      )}
    />
  );
}
