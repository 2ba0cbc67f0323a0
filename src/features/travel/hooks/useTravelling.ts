import { firstNameOf, type Job } from '@fluebook/contract';
import {
  useDevice,
  useObserved,
  useOccupant,
  usePosition,
  useTask,
} from '../../../services/state';

export function useTravelling(job: Job) {
  const { locator, handset } = useDevice();
  const { account, work } = useOccupant();
  const { journey, sharing } = work;
  const url = useObserved(sharing.url);
  const sender = `${firstNameOf(account.engineer.fullName)} from ${
    account.company.name
  }`;

  return {
    ...usePosition(),
    route: useObserved(journey.route),
    state: useObserved(sharing.state),
    hasLink: url !== undefined,
    textLink: useTask(() =>
      handset.composeText(
        job.customer.phone,
        `${sender} is on the way. Follow the journey: ${url}`,
      ),
    ).run,
    stopSharing: useTask(sharing.stopSharing).run,
    // Once the system has stopped prompting, only its settings can allow it.
    startSharing: useTask(async () =>
      (await locator.askPermission())
        ? sharing.startSharing(job.id)
        : handset.openAppSettings(),
    ).run,
  };
}
