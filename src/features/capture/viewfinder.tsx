import CirclePause from 'lucide-react-native/icons/circle-pause';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { radius, spacing, useColors } from '@/components/theme';
import { clamp } from '@/domain/clamp';
import type { Size } from '@/domain/photo';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/services-context';

import type { CameraSession } from './use-camera-session';

// The zoom is a fraction of a maximum that differs by device, so it is never shown as a magnification.
const ZOOM_STEP = 0.1;
const MAX_ZOOM = 0.6;
const ZOOM_PER_PINCH_DOUBLING = 0.15;

type ViewfinderProps = {
  cameraRef: Ref<CameraHandle>;
  session: CameraSession;
  /** Must be 3:4. */
  size: Size;
  isTorchOn: boolean;
  /** Covers exactly the live image. */
  children?: ReactNode;
  /** Over the top edge. */
  top?: ReactNode;
};

export function Viewfinder({
  cameraRef,
  session,
  size,
  isTorchOn,
  children,
  top,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { camera } = useServices();
  const [zoom, setZoom] = useState(0);
  const { status } = session;

  function changeZoom(difference: number): void {
    // Rounding keeps repeated steps from stopping just short of a limit.
    setZoom((current) => clamp(Number((current + difference).toFixed(4)), 0, MAX_ZOOM));
  }

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange) * ZOOM_PER_PINCH_DOUBLING));

  return (
    <View style={[styles.container, size]}>
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} style={[styles.frame, { backgroundColor: colors.surface }]}>
          {session.isViewMounted && (
            <camera.View
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              // iOS lights the torch only of a session that is already running.
              isTorchOn={isTorchOn && status === 'ready'}
              zoom={zoom}
              onReady={session.onReady}
              onError={session.onError}
            />
          )}
          {status === 'ready' && children}
          {status === 'starting' && (
            <View style={[styles.startingCover, { backgroundColor: colors.scrim }]}>
              <ActivityIndicator aria-label={t('capture.starting')} color={colors.text} />
            </View>
          )}
          {status === 'paused' && (
            <EmptyState
              icon={CirclePause}
              title={t('capture.paused.title')}
              message={t('capture.paused.message')}
            />
          )}
        </View>
      </GestureDetector>
      <View style={styles.top}>{top}</View>
      {status === 'ready' && (
        <View style={[styles.zoomButtons, { backgroundColor: colors.scrim }]}>
          <IconButton
            icon={Plus}
            label={t('capture.zoomIn')}
            background="transparent"
            size={36}
            isDisabled={zoom === MAX_ZOOM}
            onPress={() => changeZoom(ZOOM_STEP)}
          />
          <IconButton
            icon={Minus}
            label={t('capture.zoomOut')}
            background="transparent"
            size={36}
            isDisabled={zoom === 0}
            onPress={() => changeZoom(-ZOOM_STEP)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  startingCover: { flex: 1, justifyContent: 'center' },
  top: { position: 'absolute', top: spacing.sm, left: 0, right: 0, pointerEvents: 'box-none' },
  zoomButtons: {
    position: 'absolute',
    right: spacing.md,
    bottom: '30%',
    gap: spacing.sm,
    borderRadius: radius.round,
  },
});
