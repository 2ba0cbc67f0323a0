import { SectionList, StyleSheet, View } from 'react-native';
import {
  Copy,
  LoadingRows,
  NothingHere,
  Notice,
} from '../../../shared/components/ui';
import { gap, themed } from '../../../theme';
import { SessionEndingNotice } from '../../auth';
import { SyncBanner } from '../../sync';
import { JobRow } from '../components/JobRow';
import { JobsHeader } from '../components/JobsHeader';
import { useJobList } from '../hooks/useJobList';

function NoJobs({
  loaded,
  problem,
  refresh,
  refreshing,
}: ReturnType<typeof useJobList>) {
  const again = { busy: refreshing, onPress: refresh };
  if (loaded) {
    return (
      <NothingHere
        icon="clipboard-check-outline"
        title="No jobs assigned."
        detail="Jobs appear here when the office books them."
        action={{ label: 'Check again', ...again }}
      />
    );
  }
  return problem ? (
    <NothingHere
      icon="cloud-alert-outline"
      tone="warning"
      title="Your jobs haven't loaded."
      detail={problem}
      action={{ label: 'Try again', ...again }}
    />
  ) : (
    <LoadingRows label="Loading jobs" />
  );
}

export function JobsScreen() {
  const styles = useStyles();
  const list = useJobList();
  const { today, loaded, problem, refreshing, refresh } = list;

  return (
    <View style={styles.page}>
      <JobsHeader
        today={today}
        count={loaded ? list.todayCount : undefined}
        refreshing={refreshing}
        onRefresh={refresh}
      />
      <SyncBanner />
      <SectionList
        sections={list.sections}
        refreshing={refreshing}
        onRefresh={refresh}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.notices}>
            <SessionEndingNotice />
            {problem && loaded && list.online ? (
              <Notice
                tone="warning"
                title="These jobs may be out of date."
                detail={problem}
              />
            ) : null}
          </View>
        }
        renderSectionHeader={({ section }) => (
          <Copy role="heading" kind="heading" style={styles.heading}>
            {section.key}
          </Copy>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <JobRow job={item} today={today} />
          </View>
        )}
        ListEmptyComponent={<NoJobs {...list} />}
      />
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    list: { flexGrow: 1, paddingHorizontal: gap[16], paddingVertical: gap[12] },
    notices: { gap: gap[8] },
    heading: { paddingVertical: gap[8] },
    row: { paddingBottom: gap[8] },
  }),
);
