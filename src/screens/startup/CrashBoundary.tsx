import { Component, type ReactNode } from 'react';

import { StartupFailure } from './StartupFailure';

/** Replaces a screen that throws while rendering. The session stays open, so sync goes on. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <StartupFailure cause="crash" onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
