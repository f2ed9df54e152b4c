import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';
import {subscribeToUncaughtErrors} from '../../../services/uncaughtErrors';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';

/**
 * Offers a fresh screen after a render error, or an uncaught one in a gesture
 * or a timer. It sits inside the store's provider, so the patch outlives both.
 */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidMount() {
    this.unsubscribe = subscribeToUncaughtErrors(() =>
      this.setState({hasError: true}),
    );
  }

  componentWillUnmount() {
    this.unsubscribe();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        detail="Your sound and your presets are safe.">
        <Button
          title="Reload screen"
          variant="primary"
          onPress={() => this.setState({hasError: false})}
        />
      </EmptyState>
    );
  }
}
