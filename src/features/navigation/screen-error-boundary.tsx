import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';

type BoundaryState = { hasError: boolean };

/** Confines a render error to its screen, so that the navigator and the other screens keep working. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ScreenError onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ScreenError({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.screenError.title')}
          message={t('common.screenError.message')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button label={t('common.back')} variant="plain" onPress={navigateBack} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
