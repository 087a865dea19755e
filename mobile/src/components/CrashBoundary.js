import { Component } from 'react';
import { useDispatch } from 'react-redux';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { reportError } from '@/services/reporter.service';
import { refresh } from '@/store/actions/refresh';

function CrashScreen({ onRetry }) {
  const { t } = useText();
  const dispatch = useDispatch();
  function retry() {
    // Refresh too, in case it was the saved plans that crashed the screen.
    dispatch(refresh());
    onRetry();
  }
  return (
    <Screen centred title="School Pickup" onBack={null}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button title={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

/** It sits inside the store, unlike the router's own boundary, so a retry keeps the session and language. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportError(error, 'screen');
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}
