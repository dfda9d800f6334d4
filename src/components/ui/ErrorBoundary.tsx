import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/**
 * Replaces `children` with an error screen after a render error, and remounts them on retry.
 * It must be inside the theme, safe area and keyboard providers.
 */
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
      <Screen>
        <Translation>
          {t => (
            <ErrorState
              icon="alert-circle-outline"
              message={t('error.unexpected')}
              onRetry={() => this.setState({ hasError: false })}
            />
          )}
        </Translation>
      </Screen>
    );
  }
}
