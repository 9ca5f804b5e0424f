import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PANE_GAP, type PaneDirection } from '@/domain/comparison-layout';
import { PAIR_SIDES } from '@/domain/photo-comparison';
import { createZoomGesture } from '@/features/photo-zoom/zoom-gestures';

import { ComparedPhoto, type PairViewProps } from './compared-photo';

/** Two panes. A gesture on either zooms and pans both. */
export function SideBySideView({
  pair,
  zoom,
  bounds,
  shouldShowMarkers,
  direction,
}: PairViewProps & { direction: PaneDirection }): ReactElement {
  return (
    <View style={{ flexDirection: direction, gap: PANE_GAP }}>
      {PAIR_SIDES.map((side) => (
        <GestureDetector key={side} gesture={createZoomGesture(zoom, bounds)}>
          <View collapsable={false}>
            <ComparedPhoto
              item={pair[side]}
              zoom={zoom}
              viewportSize={bounds.viewportSize}
              shouldShowMarkers={shouldShowMarkers}
            />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}
