import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { DateTimeSheet } from '../../components/pickers/DateTimeSheet';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { MINUTE_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/FormatProvider';
import type { ScreenProps } from '../../navigation/routes';
import { StatusBanner } from '../sync/StatusBanner';
import { OnSiteEmptyState } from './OnSiteEmptyState';
import { OnSiteList } from './OnSiteList';
import { RollCallButton } from './RollCallButton';
import { useLogExit } from './useLogExit';
import { useOnSiteEntries } from './useOnSiteEntries';

export function OnSiteScreen({ navigation }: ScreenProps<'OnSite'>) {
  const { t } = useTranslation(['onSite', 'common']);
  const { formatDateTime } = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const logExit = useLogExit();
  const [pastMs, setPastMs] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { entries, isIncomplete, errorMessage, reloadEntries } = useOnSiteEntries(pastMs);
  const isPast = pastMs !== null;
  const openPicker = () => setIsPickerOpen(true);

  const pastBanners = isPast && (
    <>
      <Banner
        icon="history"
        message={t('showingPast', { time: formatDateTime(pastMs) })}
        action={{ label: t('backToNow'), onPress: () => setPastMs(null) }}
      />
      {isIncomplete && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('freshness.incomplete')}
          action={{ label: t('common:actions.retry'), onPress: reloadEntries }}
        />
      )}
    </>
  );

  return (
    <>
      <Screen
        title={t(isPast ? 'pastTitle' : 'title')}
        onBack={navigation.goBack}
        actions={<IconButton icon="history" label={t('pickTime')} onPress={openPicker} />}
        banner={isPast ? pastBanners : <StatusBanner />}
        body={entries ? 'plain' : 'scroll'}
        footer={
          entries?.length ? (
            <RollCallButton entries={entries} pastMs={pastMs} isIncomplete={isIncomplete} />
          ) : null
        }
      >
        {entries && (
          <OnSiteList
            entries={entries}
            atMs={pastMs ?? nowMs}
            emptyState={<OnSiteEmptyState isPast={isPast} onPickTime={openPicker} />}
            onExit={isPast ? undefined : logExit}
          />
        )}
        {errorMessage && <ErrorState message={errorMessage} onRetry={reloadEntries} />}
        {!entries && !errorMessage && <Skeleton />}
      </Screen>
      {/* Outside `Screen`, which remounts its children when `body` changes. */}
      {isPickerOpen && (
        <DateTimeSheet
          title={t('pickTime')}
          valueMs={pastMs ?? nowMs}
          maxMs={nowMs}
          onChange={setPastMs}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
