import { joined, postcodeText, type Job } from '@fluebook/contract';
import { StyleSheet, View } from 'react-native';
import { useDevice, useToday } from '../../../services/state';
import { Beside } from '../../../shared/components/layout';
import { Copy, Panel, StatusTag } from '../../../shared/components/ui';
import { windowText } from '../../../shared/utils/time.utils';
import { corner, gap } from '../../../theme';

export function JobPlace({ job }: { job: Job }) {
  const { JobMap } = useDevice();
  const today = useToday();
  const { addressLine1, addressLine2, town, postcode } = job.customer;

  return (
    <Panel style={styles.panel}>
      {JobMap && (
        <View style={styles.map}>
          <JobMap label={`Map of ${addressLine1}`} destination={job.customer} />
        </View>
      )}
      <View style={styles.words}>
        <Beside after={<StatusTag status={job.status} />}>
          <Copy kind="label" ink="brand">
            {windowText(job, today, 'Today')}
          </Copy>
        </Beside>
        <Copy kind="heading" selectable>
          {addressLine1}
        </Copy>
        <Copy ink="quiet" selectable>
          {joined([addressLine2, `${town} ${postcodeText(postcode)}`], ', ')}
        </Copy>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  map: {
    height: 144,
    overflow: 'hidden',
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  words: { padding: gap[16], paddingTop: gap[12] },
});
