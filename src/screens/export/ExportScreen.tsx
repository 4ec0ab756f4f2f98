import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EXPORT_PRESETS } from '../../domain/periods';
import { MINUTE_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { DelimiterField } from './DelimiterField';
import { ExportFooter } from './ExportFooter';
import { PeriodField, resolvePeriod } from './PeriodField';
import { ScopeField } from './ScopeField';
import { useExport } from './useExport';
import { useExportForm } from './useExportForm';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>) {
  const { t } = useTranslation(['export', 'common']);
  const nowMs = useNow(MINUTE_MS);
  const form = useExportForm(route.params?.orgId);
  const { state, startExport, resetExport } = useExport();
  const { scope, period, delimiter } = form;

  /** A change of any choice makes the running export, or its result, obsolete. */
  function resetBefore<Value>(setValue: (value: Value) => void) {
    return (value: Value) => {
      resetExport();
      setValue(value);
    };
  }

  if (!scope) {
    return (
      <Screen title={t('title')} onBack={navigation.goBack}>
        <EmptyState
          illustration="facility"
          title={t('noFacility.title')}
          message={t('noFacility.message')}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const { title, facilities } = scope;
  const request = { title, facilities, delimiter, range: resolvePeriod(period, nowMs) };
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      backdrop="surface"
      banner={<OfflineBanner message={t('offline')} />}
      footer={
        <ExportFooter
          state={state}
          onStart={() => void startExport(request)}
          onCancel={resetExport}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon="file-table-outline"
          tone="success"
          title={t('intro.title')}
          subtitle={t('intro.message')}
          maxLineCount={0}
        />
      </ListGroup>
      <ScopeField
        scopes={form.scopes}
        selectedScope={scope}
        onChange={resetBefore(form.setScopeId)}
      />
      <PeriodField
        presets={EXPORT_PRESETS}
        period={period}
        nowMs={nowMs}
        onChange={resetBefore(form.setPeriod)}
      />
      <DelimiterField delimiter={delimiter} onChange={resetBefore(form.setDelimiter)} />
    </Screen>
  );
}
