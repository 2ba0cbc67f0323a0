import type { Job } from '@fluebook/contract';
import { useNavigation } from '@react-navigation/native';
import { useDevice, useTask, useWork } from '../../../services/state';
import { moveChange } from '../../../services/sync/changes';

export function useStartTravel({ id: jobId }: Job, onStarted: () => void) {
  const navigation = useNavigation();
  const { locator } = useDevice();
  const { sync, sharing, stamp } = useWork();

  return useTask(
    async (share: boolean) => {
      const allowed = share && (await locator.askPermission());
      await sync.save(
        moveChange({ ...stamp(), jobId, toStatus: 'travelling' }),
      );
      if (allowed) {
        await sharing.startSharing(jobId);
      }
      onStarted();
      navigation.navigate('Travelling', { jobId });
    },
    { inline: true },
  );
}
