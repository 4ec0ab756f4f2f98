import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PositionTile } from '../../components/PositionTile';
import { SectionHeader } from '../../components/SectionHeader';
import type { NameEntry } from '../../domain/checkpointNames';

interface NamePreviewProps {
  entries: NameEntry[];
  /** The index in the patrol order that the first new checkpoint takes. */
  firstIndex: number;
}

/** Shows what a typed or pasted list will add, and what it will skip. */
export function NamePreview({ entries, firstIndex }: NamePreviewProps) {
  const { t } = useTranslation('checkpoints');
  const sections = [
    { title: t('add.skipped'), entries: entries.filter(({ status }) => status !== 'new') },
    { title: t('add.preview'), entries: entries.filter(({ status }) => status === 'new') },
  ];
  return sections
    .filter((section) => section.entries.length > 0)
    .map((section) => (
      <Fragment key={section.title}>
        <SectionHeader title={section.title} detail={String(section.entries.length)} />
        <ListGroup>
          {section.entries.map((entry, index) => (
            <NameRow key={index} {...entry} index={firstIndex + index} />
          ))}
        </ListGroup>
      </Fragment>
    ));
}

const NameRow = memo(function NameRow({ name, status, index }: NameEntry & { index: number }) {
  const { t } = useTranslation('checkpoints');
  if (status === 'new') {
    return <ListRow title={name} leading={<PositionTile index={index} />} />;
  }
  const tone = status === 'tooLong' ? 'danger' : 'warning';
  return (
    <ListRow
      title={name}
      subtitle={t(`add.status.${status}`)}
      subtitleTone={tone}
      leading={<IconTile icon="minus-circle-outline" tone={tone} />}
    />
  );
});
