import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { JobRoute } from './routes';

/** Moves between the screens of one job, which all sit above its Job detail. */
export function useJobNavigation({ id: jobId }: { id: string }) {
  const { dispatch, navigate } = useNavigation();
  const onDetail = useRoute().name === 'JobDetail';
  const open = (screen: JobRoute) => navigate(screen, { jobId });

  return {
    open,
    /** For when this screen's step is done, so that Back doesn't return to it. */
    advanceTo: (screen: JobRoute) =>
      onDetail
        ? open(screen)
        : dispatch(StackActions.replace(screen, { jobId })),
    backToJob: () => dispatch(StackActions.popTo('JobDetail', { jobId })),
  };
}
