import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { ROW_INSET } from '@/components/GroupedList';
import { GroupedListCell } from '@/components/GroupedListCell';
import { Text } from '@/components/Text';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { getNextMilestone, listMilestones, type Milestone } from '@/lib/dday/milestones';
import { SPACING } from '@/theme/metrics';

import { MilestoneRow } from './MilestoneRow';

interface MilestoneListProps {
  startDate: IsoDate;
  today: IsoDate;
  header: ReactElement;
}

export function MilestoneList({ startDate, today, header }: MilestoneListProps) {
  const { t } = useLocalization();
  const contentPadding = useContentPadding();
  const nextMilestone = getNextMilestone(startDate, today);
  const milestones = listMilestones(startDate, today);
  const [reached, upcoming] = partition(milestones, (milestone) => milestone.date < today);

  // After day 1000, a single list would put the next milestone outside the viewport.
  const sections: { title: string; data: Milestone[] }[] = reached.some(
    (milestone) => milestone.isMajor,
  )
    ? [
        { title: t('dday.upcomingMilestones'), data: upcoming },
        { title: t('dday.reachedMilestones'), data: reached },
      ]
    : [{ title: t('dday.milestones'), data: milestones }];

  return (
    <SectionList
      sections={sections}
      keyExtractor={(milestone) => milestone.date}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="section" color="secondaryText" style={styles.sectionTitle}>
          {section.title}
        </Text>
      )}
      renderItem={({ item: milestone, index, section }) => (
        <GroupedListCell index={index} rowCount={section.data.length}>
          <MilestoneRow milestone={milestone} nextMilestone={nextMilestone} />
        </GroupedListCell>
      )}
      initialNumToRender={24}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm, paddingHorizontal: ROW_INSET },
});
