import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { TabHeader } from '@/components/screen-header';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { routes } from '@/features/navigation/routes';
import { ResidenceSheet } from '@/features/residence/residence-sheet';

import type { Board } from './load-board';

export function BoardHeader({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { residence, rooms, unrecordedRooms } = board;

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
              variant="title"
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
