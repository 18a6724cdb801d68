import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component, type ReactNode } from 'react';

import { i18n } from '../translations';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a screen that failed to render. Retrying mounts its children again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen hideBack>
        <EmptyState
          icon={CloudAlert}
          tone="failed"
          title={i18n.t('shell.crash.title')}
          message={i18n.t('shell.crash.message')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
