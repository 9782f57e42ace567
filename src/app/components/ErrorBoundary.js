import {Component} from 'react';
import {RecoveryView} from './RecoveryView';

/** Shows the recovery view after a render error in `children`. */
export class ErrorBoundary extends Component {
    state = {hasError: false};

    static getDerivedStateFromError() {
        return {hasError: true};
    }

    render() {
        return this.state.hasError ? (
            <RecoveryView onRetry={() => this.setState({hasError: false})} />
        ) : (
            this.props.children
        );
    }
}
