import type { NoAccessLog } from '@fluebook/contract';
import { Fact } from '../../../shared/components/ui';
import { dayAndTime } from '../../../shared/utils/time.utils';

export function TimeAndPlace({
  arrivedAt,
  lat,
  lng,
}: Pick<NoAccessLog, 'arrivedAt' | 'lat' | 'lng'>) {
  const located = typeof lat === 'number' && typeof lng === 'number';
  return (
    <>
      <Fact label="Arrival time">{dayAndTime(arrivedAt)}</Fact>
      <Fact label="Location">
        {located
          ? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
          : 'Location unavailable'}
      </Fact>
    </>
  );
}
