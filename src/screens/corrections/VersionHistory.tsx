import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import type { DutyRecord } from '../../domain/types';
import {
  findBaseVersion,
  getVersionKey,
  hasMissingVersions,
  isCorrected,
} from '../../domain/versions';
import { useVersions } from './useVersions';
import { VersionRow } from './VersionRow';

/** Lists each version of the latest `record`. Draws nothing unless it was corrected or closed by another. */
export function VersionHistory({ record }: { record: DutyRecord }) {
  return record.revision > 1 ? <RevisedRecordHistory record={record} /> : null;
}

function isIntervention(version: DutyRecord): boolean {
  return isCorrected(version) || (version.editorName ?? version.authorName) !== version.authorName;
}

function RevisedRecordHistory({ record }: { record: DutyRecord }) {
  const { t } = useTranslation('corrections');
  const { versions, isLoading } = useVersions(record);
  if (!versions.some(isIntervention)) {
    return null;
  }
  return (
    <>
      <SectionHeader isSubtle title={t('history.title')} />
      <ListGroup>
        {[...versions].reverse().map((version) => (
          <VersionRow
            key={getVersionKey(version)}
            version={version}
            baseVersion={findBaseVersion(version, versions)}
            isCurrent={getVersionKey(version) === getVersionKey(record)}
          />
        ))}
      </ListGroup>
      {!isLoading && hasMissingVersions(versions) && (
        <Banner isInline icon="cloud-off-outline" message={t('history.incomplete')} />
      )}
    </>
  );
}
