import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { getRowPosition } from '../../components/RowFrame';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { groupFacilities } from '../../domain/facilities';
import type { Facility, Membership } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { FacilityRow } from './FacilityRow';

const MIN_SEARCHABLE_COUNT = 9;

interface FacilityListProps {
  /** The organizations whose facilities are listed. With several, each gets a heading. */
  memberships: readonly Membership[];
  footer?: ReactElement;
  getSubtitle(facility: Facility, membership: Membership): string;
  /** Keep its identity stable, or every row re-renders. */
  onPress(facilityId: string): void;
}

export function FacilityList({ memberships, footer, getSubtitle, onPress }: FacilityListProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const facilities = useAppSelector((state) => state.account.facilities);
  const [query, setQuery] = useState('');
  const sections = useMemo(
    () =>
      groupFacilities(memberships, facilities, query).map((group) => ({
        key: group.membership.orgId,
        membership: group.membership,
        data: group.facilities,
      })),
    [facilities, memberships, query],
  );

  return (
    <>
      {facilities.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.search}>
          <SearchField
            label={t('facility.search')}
            placeholder={t('facility.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <SectionList
        sections={sections}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section }) =>
          memberships.length > 1 ? (
            <SectionHeader title={section.membership.organizationName} style={styles.heading} />
          ) : null
        }
        renderSectionFooter={() => <View style={styles.gap} />}
        renderItem={({ item, index, section }) => (
          <FacilityRow
            facility={item}
            subtitle={getSubtitle(item, section.membership)}
            position={getRowPosition(index, section.data.length)}
            onPress={onPress}
          />
        )}
        ListEmptyComponent={<EmptyState illustration="search" title={t('facility.noMatch')} />}
        ListFooterComponent={footer}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  content: { flexGrow: 1, padding: spacing.lg },
  heading: { marginBottom: spacing.sm },
  gap: { height: spacing.lg },
}));
