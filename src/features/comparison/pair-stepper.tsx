import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import { listRetakePairs, type PhotoPair } from '@/domain/photo-comparison';

type PairStepperProps = { pair: PhotoPair; onChange(pair: PhotoPair): void };

/** Steps through the retakes of the two records. Renders nothing unless `pair` is one of several. */
export function PairStepper({ pair, onChange }: PairStepperProps): ReactElement | null {
  const { t } = useTranslation();
  const pairs = listRetakePairs([pair.first.record, pair.second.record]);
  const pairIndex = pairs.findIndex(
    ({ second, first }) => first.photo.id === pair.first.photo.id && second.photo.id === pair.second.photo.id,
  );
  const position =
    pairIndex >= 0 && pairs.length > 1
      ? t('comparison.pairPosition', { number: pairIndex + 1, total: pairs.length })
      : null;
  useAnnouncement(position);
  if (position === null) return null;

  const previousPair = pairs[pairIndex - 1];
  const nextPair = pairs[pairIndex + 1];
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('comparison.previousPair')}

        isDisabled={!previousPair}
        onPress={() => previousPair && onChange(previousPair)}
      />
      <AppText
        aria-label={position}
        variant="label"
        isNumeric
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.position}
      >
        {`${pairIndex + 1} / ${pairs.length}`}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('comparison.nextPair')}

        isDisabled={!nextPair}
        onPress={() => nextPair && onChange(nextPair)}
      />
    </>
  );
}

const styles = StyleSheet.create({ position: { marginHorizontal: spacing.sm } });
