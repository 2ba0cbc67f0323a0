import { useDevice, useTask } from '../../../services/state';
import { Notice } from '../../../shared/components/ui';

export function CameraDenied({ advice }: { advice: string }) {
  const openSettings = useTask(useDevice().handset.openAppSettings).run;
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title="Fluebook isn't allowed to use the camera."
      detail={advice}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
