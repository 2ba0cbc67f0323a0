import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OccupantContext, useSessionState } from '../../services/state';
import { CoveredContext, Toasts } from '../../shared/components/ui';
import { GateScreens } from './GateScreens';
import { WorkScreens } from './WorkScreens';

export function SessionScreens() {
  const state = useSessionState();
  const covered = state.status === 'expired';
  useEffect(() => Keyboard.dismiss(), [state.status]);

  if (state.status === 'signed_out') {
    return <GateScreens />;
  }
  // An ended session hides the screens but keeps them mounted, text and all.
  return (
    <OccupantContext key={state.account.engineer.id} value={state}>
      <View style={covered ? styles.hidden : styles.shown}>
        <CoveredContext value={covered}>
          <WorkScreens />
        </CoveredContext>
        <Toasts />
      </View>
      {covered && <GateScreens again />}
    </OccupantContext>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
