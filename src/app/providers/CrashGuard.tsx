import { Component, type ReactNode } from 'react';
import type { CrashReports } from '../../services/device';
import { NothingHere } from '../../shared/components/ui';

interface Props {
  crashReports: CrashReports;
  children: ReactNode;
}

/** Starting again remounts everything below, from what is stored on the phone. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReports.capture(error);
  }

  override render() {
    return this.state.crashed ? (
      <NothingHere
        icon="wrench-outline"
        title="Fluebook hit a problem."
        detail="Your saved work is safe on this phone."
        action={{
          label: 'Start again',
          look: 'solid',
          onPress: () => this.setState({ crashed: false }),
        }}
      />
    ) : (
      this.props.children
    );
  }
}
