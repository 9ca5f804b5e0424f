import { useState } from 'react';

import { useFeedback } from '@/components/use-feedback';
import type { Rectangle } from '@/domain/image-geometry';
import { createMarkerAt } from '@/domain/marker-geometry';
import type { PhotoContent, PhotoMarker } from '@/domain/photo';
import type { Point } from '@/domain/zoom-transform';
import { useServices } from '@/services/services-context';

import { savePhotoMarkers } from './save-photo-markers';

export type MarkerEditor = {
  selectedIndex: number | null;
  selectMarker(index: number | null): void;
  /** A `point` outside `imageRectangle` only clears the selection. */
  addMarker(point: Point, imageRectangle: Rectangle): void;
  /** Also selects the marker. Returns false when it could not be saved. */
  replaceMarker(index: number, marker: PhotoMarker): boolean;
  removeMarker(index: number): void;
};

/** Every change is saved at once. */
export function useMarkerEditor({ id, markers }: PhotoContent): MarkerEditor {
  const services = useServices();
  const { showSaveError } = useFeedback();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function saveMarkers(nextMarkers: PhotoMarker[], nextSelectedIndex: number | null): boolean {
    return savePhotoMarkers(services, id, nextMarkers)
      .andTee(() => setSelectedIndex(nextSelectedIndex))
      .orTee(showSaveError)
      .isOk();
  }

  function addMarker(point: Point, imageRectangle: Rectangle): void {
    const marker = createMarkerAt(point, imageRectangle);
    if (marker === null) setSelectedIndex(null);
    else if (saveMarkers([...markers, marker], markers.length)) services.haptics.playHaptic('selection');
  }

  return {
    selectedIndex,
    selectMarker: setSelectedIndex,
    addMarker,
    replaceMarker: (index, marker) =>
      saveMarkers(
        markers.map((other, otherIndex) => (otherIndex === index ? marker : other)),
        index,
      ),
    removeMarker: (index) =>
      void saveMarkers(
        markers.filter((_, otherIndex) => otherIndex !== index),
        null,
      ),
  };
}
