import { FlatList } from 'react-native';
import { Page, pageContent } from '../../../shared/components/layout';
import { Fact, NothingHere, Prompt } from '../../../shared/components/ui';
import { ChangeRow } from '../components/ChangeRow';
import { StrandedRow } from '../components/StrandedRow';
import { OfflineBanner } from '../components/SyncBanner';
import { useSyncQueue } from '../hooks/useSyncQueue';

export function SyncQueueScreen() {
  const { entries, retry, askToDiscard, discarding } = useSyncQueue();
  return (
    <Page title="Sync queue" fixed banner={<OfflineBanner />}>
      <FlatList
        data={entries}
        tabIndex={0}
        keyExtractor={entry =>
          'change' in entry ? entry.change.key : entry.key
        }
        contentContainerStyle={pageContent}
        renderItem={({ item }) =>
          'change' in item ? (
            <ChangeRow entry={item} onRetry={retry} onDiscard={askToDiscard} />
          ) : (
            <StrandedRow draft={item} />
          )
        }
        ListEmptyComponent={
          <NothingHere
            icon="cloud-check-outline"
            tone="success"
            title="Everything has been sent."
            detail="Changes made with no signal wait here until it returns."
          />
        }
      />
      {discarding && (
        <Prompt
          icon="delete-outline"
          tone="danger"
          title="Discard this change?"
          message={`The office will never receive “${discarding.name}”.`}
          confirm={{
            label: 'Discard',
            look: 'danger',
            onPress: discarding.confirm,
          }}
          onClose={discarding.cancel}
        >
          {discarding.going.length > 0 && (
            <Fact label="These depend on it, and go too">
              {discarding.going}
            </Fact>
          )}
          {discarding.staying.length > 0 && (
            <Fact label="These are waiting for it, and will be tried">
              {discarding.staying}
            </Fact>
          )}
        </Prompt>
      )}
    </Page>
  );
}
