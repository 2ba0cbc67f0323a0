import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useLoaded,
  useObserved,
  useTask,
  useWork,
} from '../../../services/state';

export function useCertificateList() {
  const navigation = useNavigation();
  const { certificates } = useWork();
  const fetch = useLoaded(certificates.refresh);
  useEffect(
    () => navigation.addListener('focus', fetch.retry),
    [navigation, fetch.retry],
  );

  return {
    list: useObserved(certificates.list),
    fetch,
    pull: useTask(certificates.refresh),
    more: useTask(certificates.loadMore, { inline: true }),
  };
}
