import { useState } from 'react';

import { useFeedback } from '@/components/use-feedback';
import type { CaptureDestination } from '@/domain/capture-destination';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { takeShot, type ShotError } from '@/photos/take-shot';
import { undoShot } from '@/photos/undo-shot';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/services-context';

import { loadShots, type Shot, type TakenShot } from './load-shots';

export type Shutter = {
  /** The shots of this visit that still exist, in shutter order. */
  shots: Shot[];
  /** The number of shots of this visit, undone ones included. */
  takenCount: number;
  /** True from the press until the camera delivers the file. The import is not part of it. */
  isCapturing: boolean;
  error: ShotError | null;
  timeoutCount: number;
  dismissError(): void;
  /** Resolves with true when the photo was taken. The camera accepts one call at a time. */
  takeShot(camera: CameraHandle, destination: CaptureDestination): Promise<boolean>;
  /** Returns true when the shot was removed. */
  undoShot(shot: Shot): boolean;
};

export function useShutter(): Shutter {
  const services = useServices();
  const { showSaveError } = useFeedback();
  const [takenShots, setTakenShots] = useState<TakenShot[]>([]);
  const [isCapturing, setIsCapturing] = useState(false);
  const [error, setError] = useState<ShotError | null>(null);
  const [timeoutCount, setTimeoutCount] = useState(0);
  const shots = useDatabaseQuery(['shots', takenShots.map(({ photoId }) => photoId)], () =>
    loadShots(services, takenShots),
  );

  async function releaseShutter(camera: CameraHandle, destination: CaptureDestination): Promise<boolean> {
    function addShot(photoId: string): void {
      setTakenShots((earlierShots) => [...earlierShots, { photoId, destination }]);
      setError(null);
    }

    function showError(shotError: ShotError): void {
      services.haptics.playHaptic('error');
      setError(shotError);
      if (shotError.type === 'timedOut') setTimeoutCount((count) => count + 1);
    }

    setIsCapturing(true);
    setError(null);
    services.haptics.playHaptic('shutter');
    const result = await takeShot(services, { camera, destination, onLateShot: addShot });

    setIsCapturing(false);
    return result.andTee(addShot).orTee(showError).isOk();
  }

  return {
    shots,
    takenCount: takenShots.length,
    isCapturing,
    error,
    timeoutCount,
    dismissError: () => setError(null),
    takeShot: releaseShutter,
    undoShot: ({ photoId }) => undoShot(services, photoId).orTee(showSaveError).isOk(),
  };
}
