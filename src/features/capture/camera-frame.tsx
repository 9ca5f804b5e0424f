import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/banner';
import { Screen } from '@/components/screen';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import { useFeedback } from '@/components/use-feedback';
import { clamp } from '@/domain/clamp';
import { fitImageInFrame } from '@/domain/image-geometry';
import type { Size } from '@/domain/photo';
import type { CameraHandle } from '@/services/camera';

import { CAMERA_HEADER_HEIGHT, CameraHeader, type CameraHeading } from './camera-header';
import { CameraProblem } from './camera-problem';
import { LastShotSheet } from './last-shot-sheet';
import type { Shot } from './load-shots';
import { PendingCaptureBanner } from './pending-capture-banner';
import { ShotThumbnail } from './shot-thumbnail';
import { SHUTTER_SIZE, ShutterBar, type CameraAction } from './shutter-bar';
import { useCameraSession } from './use-camera-session';
import { useDeferredClose } from './use-deferred-close';
import type { Shutter } from './use-shutter';
import { Viewfinder } from './viewfinder';

const PHOTO_RATIO = { width: 3, height: 4 };
const MIN_CONTROLS_HEIGHT = sizes.touchTarget + SHUTTER_SIZE + spacing.md;

/** The parts of the camera that differ between continuous capture, retake and a draft. */
export type CameraContent = {
  /** Covers exactly the live image. */
  renderOverlay?(size: Size): ReactNode;
  /** Over the top edge of the viewfinder. */
  top?: ReactNode;
  /** Over the bottom edge of the viewfinder. */
  hint?: ReactNode;
  /** A banner below the hint. */
  notice?: ReactNode;
  /** The row above the shutter. */
  controls?: ReactNode;
  action?: CameraAction;
};

type CameraFrameProps = CameraContent & {
  heading: CameraHeading;
  shutter: Shutter;
  isShutterDisabled?: boolean;
  onShutter(camera: CameraHandle): Promise<unknown>;
  /** Returns true when the shot was removed. */
  onUndo(shot: Shot): boolean;
  /** Offered when the camera cannot be used. */
  onChoosePhotos?(): void;
  /** Must leave the camera. It is never called during a capture. */
  onClose(): void;
};

export function CameraFrame({ shutter, ...props }: CameraFrameProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const bottomMargin = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const viewfinderSize = useViewfinderSize(bottomMargin);
  const session = useCameraSession(shutter);
  const requestClose = useDeferredClose(shutter, props.onClose);
  const cameraRef = useRef<CameraHandle>(null);
  // A second press can arrive before the render that disables the button.
  const isCameraBusy = useRef(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status } = session;
  const lastShot = shutter.shots.at(-1);
  useAnnouncement(lastShot ? t('capture.shotCount', { count: shutter.shots.length }) : null);

  async function pressShutter(): Promise<void> {
    if (cameraRef.current === null || isCameraBusy.current) return;
    isCameraBusy.current = true;
    await props.onShutter(cameraRef.current);
    isCameraBusy.current = false;
  }

  function undoShot(shot: Shot): void {
    setIsSheetOpen(false);
    if (props.onUndo(shot)) showSuccess(t('capture.lastShot.undone'));
  }

  return (
    <Screen>
      <CameraHeader
        heading={props.heading}
        isTorchOn={isTorchOn}
        isTorchDisabled={status !== 'ready'}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onClose={requestClose}
      />
      {status === 'denied' || status === 'unavailable' ? (
        <CameraProblem type={status} onRetry={session.restart} onChoosePhotos={props.onChoosePhotos} />
      ) : (
        <>
          <View>
            <Viewfinder
              cameraRef={cameraRef}
              session={session}
              size={viewfinderSize}
              isTorchOn={isTorchOn}
              top={props.top}
            >
              {props.renderOverlay?.(viewfinderSize)}
            </Viewfinder>
            <View style={styles.bottom}>
              {shutter.error === null ? (
                <>
                  {status === 'ready' && (
                    <View style={[styles.hint, { maxWidth: viewfinderSize.width - spacing.lg }]}>
                      {props.hint}
                    </View>
                  )}
                  {props.notice}
                  <PendingCaptureBanner />
                </>
              ) : (
                <Banner
                  type="error"
                  title={t(`capture.shotError.${shutter.error.type}.title`)}
                  message={t(`capture.shotError.${shutter.error.type}.message`)}
                  onDismiss={shutter.dismissError}
                />
              )}
            </View>
          </View>
          <View style={[styles.controls, { marginBottom: bottomMargin }]}>
            <View style={styles.controlRow}>{props.controls}</View>
            <ShutterBar
              thumbnail={<ShotThumbnail shutter={shutter} onPress={() => setIsSheetOpen(true)} />}
              isShutterDisabled={
                status !== 'ready' || shutter.isCapturing || props.isShutterDisabled === true
              }
              onShutter={() => void pressShutter()}
              action={props.action}
              onDone={requestClose}
            />
          </View>
        </>
      )}
      {/* The sheet waits for a running capture, so that Undo never removes the shot before it. */}
      {isSheetOpen && !shutter.isCapturing && lastShot && (
        <LastShotSheet
          shot={lastShot}
          onUndo={() => undoShot(lastShot)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

/** Returns the largest 3:4 size that leaves space for the header and the controls. */
function useViewfinderSize(bottomMargin: number): Size {
  const { fontScale, ...windowSize } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const headerHeight = CAMERA_HEADER_HEIGHT * clamp(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  const availableSize = {
    width: windowSize.width - insets.left - insets.right,
    height: windowSize.height - insets.top - bottomMargin - headerHeight - MIN_CONTROLS_HEIGHT,
  };
  const { width, height } = fitImageInFrame(PHOTO_RATIO, availableSize, 'contain');
  return { width, height };
}

const styles = StyleSheet.create({
  bottom: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs, pointerEvents: 'box-none' },
  controls: { flex: 1, justifyContent: 'space-evenly' },
  controlRow: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
