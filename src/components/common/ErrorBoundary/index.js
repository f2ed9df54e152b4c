import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';

/** Sits inside the store's provider, so the patch outlives a render error. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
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
