import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useDevice, useLoaded } from '../../../services/state';
import { Awaited } from '../../../shared/components/Awaited';
import { pageContent } from '../../../shared/components/layout';
import { NothingHere } from '../../../shared/components/ui';

/** `load` gives the PDF as base64. */
export function PdfPane({
  name,
  load,
}: {
  name: string;
  load(): Promise<string>;
}) {
  const { PdfView } = useDevice();
  const fetch = useLoaded(load);
  const [undrawable, setUndrawable] = useState(false);
  const onError = useCallback(() => setUndrawable(true), []);

  if (fetch.value && !undrawable) {
    return (
      <PdfView
        label={`PDF of ${name}`}
        base64={fetch.value}
        onError={onError}
      />
    );
  }
  return (
    <View style={pageContent}>
      <Awaited name={name} fetch={fetch}>
        <NothingHere
          icon="file-alert-outline"
          tone="warning"
          title="This phone couldn't show the PDF."
          detail="Updating the phone's software may help."
          action={{ label: 'Try again', onPress: () => setUndrawable(false) }}
        />
      </Awaited>
    </View>
  );
}
