import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { TabHeader } from '@/components/screen-header';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { routes } from '@/features/navigation/routes';
import { ResidenceSheet } from '@/features/residence/residence-sheet';

import type { Board } from './load-board';

/** The screen margins, the chevron, the + button and the gaps between them. */
const RESERVED_WIDTH = 108;
const HALF_WIDTH_CHARACTER = /[ -~]/;
const HALF_WIDTH_EM = 0.55;

export function BoardHeader({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { residence, rooms, unrecordedRooms } = board;
  const isLongName = useIsLongTitle(residence.name);

  function addRecord(): void {
    const roomId = (unrecordedRooms[0] ?? rooms[0])?.id ?? null;
    router.navigate(routes.addRecord({ roomId, timePoint: residence.selectedTimePoint }));
  }

  return (
    <>
      <TabHeader
        title={
          <Touchable
            aria-label={t('board.switchResidence', { name: residence.name })}
            onPress={() => setIsSheetOpen(true)}
            style={styles.titleButton}
          >
            <AppText
              variant={isLongName ? 'subtitle' : 'title'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {residence.name}
            </AppText>
            <Icon icon={ChevronDown} />
          </Touchable>
        }
      >
        <IconButton icon={Plus} label={t('board.addRecord')} onPress={addRecord} />
      </TabHeader>
      {isSheetOpen && <ResidenceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Estimates the width instead of measuring it, so that the first frame has the final size. */
function useIsLongTitle(title: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const widthEm = [...title].reduce(
    (sum, character) => sum + (HALF_WIDTH_CHARACTER.test(character) ? HALF_WIDTH_EM : 1),
    0,
  );
  const fontSize = typography.title.fontSize * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  return widthEm * fontSize > width - RESERVED_WIDTH;
}

const styles = StyleSheet.create({
  titleButton: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
