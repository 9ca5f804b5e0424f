import { useLocalSearchParams } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { spacing } from '@/components/theme';
import { useBottomInset } from '@/components/use-bottom-inset';
import { listPairCharges, replacePairSide, type PairSide, type PhotoPair } from '@/domain/photo-comparison';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { NotFoundScreen } from '@/features/navigation/not-found-screen';
import { MarkerVisibilityButton } from '@/features/photo-zoom/marker-visibility-button';
import { useZoom } from '@/features/photo-zoom/use-zoom';
import { getRoomName, joinLabels } from '@/i18n/labels';

import { COMPARISON_MODES, ComparisonStage, type ComparisonMode } from './comparison-stage';
import { loadComparison, type ComparedPhotoIds, type Comparison } from './load-comparison';
import { PairDetails } from './pair-details';
import { PairStepper } from './pair-stepper';
import { PhotoChoiceSheet } from './photo-choice-sheet';

export function ComparisonScreen(): ReactElement {
  const { t } = useTranslation();
  const { firstPhotoId = '', secondPhotoId } = useLocalSearchParams<Partial<ComparedPhotoIds>>();
  const [photoIds, setPhotoIds] = useState<ComparedPhotoIds>({ firstPhotoId, secondPhotoId });
  const comparison = useDatabaseQuery(['comparison', photoIds], (services) =>
    loadComparison(services, photoIds),
  );

  if (comparison === null) return <NotFoundScreen />;
  if (comparison.pair === null) {
    return (
      <Screen>
        <ScreenHeader title={getRoomName(t, comparison.room)} exitType="close" />
        <ScreenBody>
          <EmptyState
            icon={Columns2}
            title={t('comparison.onePhotoTitle')}
            message={t('comparison.onePhotoMessage')}
          >
            <Button label={t('common.back')} onPress={navigateBack} />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <PairComparison
      {...comparison}
      pair={comparison.pair}
      onPairChange={({ first, second }) =>
        setPhotoIds({ firstPhotoId: first.photo.id, secondPhotoId: second.photo.id })
      }
    />
  );
}

type PairComparisonProps = Comparison & { pair: PhotoPair; onPairChange(pair: PhotoPair): void };

function PairComparison({ room, roomPhotos, spots, pair, onPairChange }: PairComparisonProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const zoom = useZoom();
  const [mode, setMode] = useState<ComparisonMode>('slider');
  const [areMarkersVisible, setAreMarkersVisible] = useState(true);
  const [sideToChange, setSideToChange] = useState<PairSide | null>(null);

  const { roomPart } = pair.first.record;
  const partName =
    roomPart !== null && roomPart === pair.second.record.roomPart ? t(`terms.roomPart.${roomPart}`) : null;
  const hasMarkers = pair.first.photo.markers.length > 0 || pair.second.photo.markers.length > 0;

  function changeMode(nextMode: ComparisonMode): void {
    zoom.resetZoom();
    setMode(nextMode);
  }

  function changePair(nextPair: PhotoPair): void {
    zoom.resetZoom();
    setSideToChange(null);
    onPairChange(nextPair);
  }

  return (
    <Screen>
      <ScreenHeader title={joinLabels(t, [getRoomName(t, room), partName])} exitType="close">
        {hasMarkers && (
          <MarkerVisibilityButton isVisible={areMarkersVisible} onChange={setAreMarkersVisible} />
        )}
      </ScreenHeader>
      <SegmentedControl
        label={t('comparison.modeLabel')}
        segments={COMPARISON_MODES.map((value) => ({ value, label: t(`comparison.mode.${value}`) }))}
        value={mode}
        onChange={changeMode}
        style={styles.modes}
      />
      <ComparisonStage pair={pair} mode={mode} zoom={zoom} shouldShowMarkers={areMarkersVisible}>
        <PairStepper pair={pair} onChange={changePair} />
      </ComparisonStage>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.details}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.md }}
      >
        <PairDetails pair={pair} charges={listPairCharges(pair, spots)} onChangeSide={setSideToChange} />
      </ScrollView>
      {sideToChange !== null && (
        <PhotoChoiceSheet
          title={t(`comparison.changePhoto.${sideToChange}`)}
          roomPhotos={roomPhotos}
          selectedPhotoId={pair[sideToChange].photo.id}
          onSelect={(item) => changePair(replacePairSide(pair, sideToChange, item))}
          onClose={() => setSideToChange(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  details: { flexGrow: 0, maxHeight: '32%' },
});
