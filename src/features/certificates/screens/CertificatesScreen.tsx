import { FlatList } from 'react-native';
import { Awaited } from '../../../shared/components/Awaited';
import { Page, pageContent } from '../../../shared/components/layout';
import { NothingHere, Notice } from '../../../shared/components/ui';
import { SyncBanner } from '../../sync';
import { CertificateRow } from '../components/CertificateRow';
import { useCertificateList } from '../hooks/useCertificateList';

export function CertificatesScreen() {
  const { list, fetch, pull, more } = useCertificateList();

  return (
    <Page title="Certificates" tab fixed banner={<SyncBanner />}>
      <FlatList
        data={list}
        tabIndex={0}
        contentContainerStyle={pageContent}
        refreshing={pull.busy}
        onRefresh={() => pull.run()}
        onEndReached={() => more.problem || more.run()}
        renderItem={({ item }) => <CertificateRow certificate={item} />}
        ListEmptyComponent={
          list ? (
            <NothingHere
              icon="file-certificate-outline"
              title="No certificates yet."
              detail="Complete a visit and issue its gas safety record, and it will be listed here."
            />
          ) : (
            <Awaited name="your certificates" fetch={fetch} />
          )
        }
        ListFooterComponent={
          more.problem ? (
            <Notice
              tone="warning"
              title="Couldn't load older certificates."
              detail={more.problem}
              action={{ label: 'Try again', onPress: more.run }}
            />
          ) : null
        }
      />
    </Page>
  );
}
