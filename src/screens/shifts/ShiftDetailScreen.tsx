import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { getRowPosition } from '../../components/RowFrame';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { SubmitFooter } from '../../components/SubmitFooter';
import { Text } from '../../components/Text';
import { useListStyles } from '../../components/useListStyles';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { renderShiftReport } from '../../services/reports/shiftReport';
import { selectHasFacilityAccess } from '../../store/selectors/account';
import { selectLatestVersion } from '../../store/selectors/records';
import { loadShiftReport } from '../../store/thunks/reports';
import { RecordRow } from '../records/RecordRow';
import { useCloseWhenDiscarded } from '../records/useCloseWhenDiscarded';
import { ForgottenShiftBanner } from './ForgottenShiftBanner';
import { NoteBlock } from './NoteBlock';
import { QueryBanner } from './QueryBanner';
import { RoundList } from './RoundList';
import { ShiftHoursCard } from './ShiftHoursCard';
import { ShiftRecordDetails } from './ShiftRecordDetails';
import { SummaryGrid } from './SummaryGrid';
import { useShiftActivity } from './useShiftActivity';

const PANES = ['summary', 'timeline'] as const;

export function ShiftDetailScreen({ navigation, route }: ScreenProps<'ShiftDetail'>) {
  const { t } = useTranslation('shifts');
  const styles = useListStyles();
  const dispatch = useAppDispatch();
  const shift = useAppSelector((state) => selectLatestVersion(state, route.params.shift));
  useCloseWhenDiscarded(shift);
  const hasAccess = useAppSelector((state) => selectHasFacilityAccess(state, shift.facilityId));
  const { activity, ...query } = useShiftActivity(shift);
  const { sharePdf, isBusy, errorMessage } = useSharePdf();
  const [pane, setPane] = useState<(typeof PANES)[number]>('summary');

  const sections = useMemo(
    () =>
      [
        { title: t('detail.records'), data: [...(activity?.records ?? [])].reverse() },
        {
          title: t('detail.elsewhere'),
          data: [...(activity?.otherFacilityRecords ?? [])].reverse(),
        },
      ].filter(({ data }) => data.length > 0),
    [activity, t],
  );
  const isPending = sections.length === 0 && query.isLoading && !query.errorMessage;
  // Zero counts would be wrong while the shift's records are not on the phone.
  const areCountsKnown = !isPending && (sections.length > 0 || !query.isIncomplete);

  function shareReport(): void {
    void sharePdf(async (context) =>
      renderShiftReport(context, await dispatch(loadShiftReport(shift))),
    );
  }

  return (
    <Screen
      title={t('detail.title')}
      onBack={navigation.goBack}
      body="plain"
      banner={
        query.isIncomplete && !hasAccess ? (
          <Banner icon="lock-outline" message={t('detail.noAccess')} />
        ) : (
          <QueryBanner query={query} incompleteMessage={t('detail.incomplete')} />
        )
      }
      footer={
        <SubmitFooter
          icon="file-pdf-box"
          label={t('detail.share')}
          isBusy={isBusy}
          onPress={shareReport}
          errorMessage={errorMessage}
        />
      }
    >
      <SectionList
        sections={pane === 'timeline' ? sections : []}
        keyExtractor={(record) => record.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            isSubtle
            title={section.title}
            detail={String(section.data.length)}
            style={styles.subtleSectionHeader}
          />
        )}
        renderItem={({ item, index, section }) => (
          <RecordRow record={item} position={getRowPosition(index, section.data.length)} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ForgottenShiftBanner shift={shift} />
            <ShiftHoursCard shift={shift} />
            <SegmentedControl
              label={t('detail.title')}
              options={PANES.map((value) => ({ value, label: t(`detail.${value}`) }))}
              value={pane}
              onChange={setPane}
            />
            {isPending && <Skeleton rowCount={2} />}
            {pane === 'summary' && (
              <>
                {activity && areCountsKnown && (
                  <SummaryGrid summary={activity.summary} isInProgress={shift.endAt === null} />
                )}
                {shift.handoverNote ? (
                  <Card>
                    <NoteBlock
                      icon="swap-horizontal"
                      tone="warning"
                      title={t('handover.note')}
                      text={shift.handoverNote}
                    />
                  </Card>
                ) : null}
                <RoundList rounds={activity?.summary.rounds ?? []} />
                <ShiftRecordDetails shift={shift} />
              </>
            )}
            {pane === 'timeline' && sections.length === 0 && activity && !isPending && (
              <Card>
                <Text tone="secondary" align="center">
                  {t(query.isIncomplete ? 'detail.noStoredRecords' : 'detail.noRecords')}
                </Text>
              </Card>
            )}
          </View>
        }
      />
    </Screen>
  );
}
