import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { radius, spacing, useColors } from '@/components/theme';
import { TimePointDot } from '@/components/time-point-dot';
import { Touchable } from '@/components/touchable';
import { useIsNarrow } from '@/components/use-is-narrow';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import { routes } from '@/features/navigation/routes';
import { formatYen } from '@/i18n/formatters';
import { getRoomName } from '@/i18n/labels';

import type { BoardCard } from './load-board';
import { RoomCover } from './room-cover';

const ADD_BUTTON_SIZE = 36;

type RoomCardProps = { card: BoardCard; timePoint: TimePoint };

/** The + button is a sibling of the card's button, so that a screen reader reaches both. */
export function RoomCard({ card, timePoint }: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const roomId = card.room?.id ?? null;
  const roomName = getRoomName(t, card.room);
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={describeCard(t, card)}
        onPress={() => router.navigate(routes.room(roomId))}
        style={styles.button}
      >
        <RoomCover card={card} timePoint={timePoint} />
        <View style={styles.details}>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            style={[styles.name, isNarrow && styles.fullWidthName]}
          >
            {roomName}
          </AppText>
          <View style={[styles.summary, isNarrow && styles.narrowSummary]}>
            <View style={styles.dots}>
              {TIME_POINTS.map((dotTimePoint) => (
                <TimePointDot
                  key={dotTimePoint}
                  timePoint={dotTimePoint}
                  isFilled={card.recordedTimePoints.includes(dotTimePoint)}
                />
              ))}
            </View>
            <AppText variant="caption" color="textSecondary">
              {t('common.recordCount', { count: card.recordCount })}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={Plus}
        label={t('board.addRecordTo', { room: roomName })}
        background="background"
        size={ADD_BUTTON_SIZE}
        onPress={() => router.navigate(routes.addRecord({ roomId, timePoint }))}
        style={styles.addButton}
      />
    </View>
  );
}

/** For example "Kitchen, Recorded, 2 records, records at Move-in, Before move-out". */
function describeCard(t: TFunction, card: BoardCard): string {
  const separator = t('common.listSeparator');
  const timePoints = card.recordedTimePoints.map((timePoint) => t(`terms.timePoint.${timePoint}`));
  return [
    getRoomName(t, card.room),
    t(card.recordCount > 0 ? 'terms.recorded' : 'terms.unrecorded'),
    t('common.recordCount', { count: card.recordCount }),
    card.claimTotalYen === null ? null : `${t('terms.claimAmount')} ${formatYen(card.claimTotalYen)}`,
    timePoints.length === 0 ? null : t('board.recordedAt', { timePoints: timePoints.join(separator) }),
  ]
    .filter((part) => part !== null)
    .join(separator);
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' },
  button: { flexGrow: 1 },
  details: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 9,
    paddingHorizontal: spacing.md,
  },
  name: { lineHeight: 20, paddingRight: ADD_BUTTON_SIZE },
  fullWidthName: { flexGrow: 1, paddingRight: 0 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingRight: ADD_BUTTON_SIZE,
  },
  narrowSummary: { minHeight: ADD_BUTTON_SIZE + 2, alignContent: 'center' },
  dots: { flexDirection: 'row', gap: 3, paddingVertical: 5 },
  addButton: { position: 'absolute', right: spacing.sm, bottom: 10 },
});
