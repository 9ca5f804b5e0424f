import type * as LegendListModule from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

const legendListModule = jest.requireActual<typeof LegendListModule>('@legendapp/list/react-native');

// Taller than a phone, so that a test finds the first few screens of rows without scrolling.
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 3000 };
const ROW_HEIGHT = 80;

function MeasuredScrollView(props: ScrollViewProps): ReactElement {
  const reportLayout = useEffectEvent(() =>
    props.onLayout?.({ nativeEvent: { layout: LIST_LAYOUT } } as LayoutChangeEvent),
  );
  useEffect(() => reportLayout(), []);
  return <ScrollView {...props} />;
}

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <MeasuredScrollView {...props} />;
}

/** The real list, plus the sizes without which it shows no row. */
function LegendList(props: LegendListModule.LegendListProps<unknown>): ReactElement {
  return (
    <legendListModule.LegendList
      getFixedItemSize={() => ROW_HEIGHT}
      {...props}
      renderScrollComponent={renderScrollView}
    />
  );
}

module.exports = { ...legendListModule, LegendList };
