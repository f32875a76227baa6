import { Component } from 'react';
import { translate } from '../locales/i18n';
import { ErrorState } from './ErrorState';
import { ScreenLayout } from './ScreenLayout';

export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <ScreenLayout isPlain>
                <ErrorState
                    title={translate('states.crashTitle')}
                    message={translate('states.crashMessage')}
                    onRetry={() => this.setState({ hasError: false })}
                />
            </ScreenLayout>
        );
    }
}
