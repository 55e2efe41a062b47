import { Component, type PropsWithChildren } from 'react';
import type { CrashReporter } from '../shared/ports';
import { strings } from '../shared/strings';
import { Button, dismissOverlays, Notice, Screen } from '../shared/ui';
import { reportCrash } from './crashReports';

export class CrashBoundary extends Component<
  PropsWithChildren<{ reporter?: CrashReporter }>,
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error) {
    dismissOverlays();
    reportCrash(this.props.reporter, error, false);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <Notice icon="alert" title={strings.errors.crashTitle} body={strings.errors.crashBody}>
          <Button
            label={strings.common.retry}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </Notice>
      </Screen>
    );
  }
}
