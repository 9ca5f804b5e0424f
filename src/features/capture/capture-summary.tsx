import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconCircle } from '@/components/icon-circle';
import { InlineMessage } from '@/components/inline-message';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { SectionLabel } from '@/components/section-label';
import { getRoomIcon } from '@/components/term-icons';
import { radius, spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import {
  countReferences,
  findStepInRooms,
  getRoomId,
  getRoomStep,
  isRoomIncomplete,
  type RoomPlan,
} from '@/domain/capture-plan';
import { getRoomName, joinLabels } from '@/i18n/labels';

import type { Shot } from './load-shots';
import { PendingCaptureBanner } from './pending-capture-banner';
import { getRoomStatusLabel } from './room-status';
import { ShotImage } from './shot-image';
import type { CaptureFlow } from './use-capture-flow';
import { useDateHint } from './use-date-hint';

/** The end of a run: what remains, each item leading back into the camera, and what was recorded. */
export function CaptureSummary({ flow }: { flow: CaptureFlow }): ReactElement {
  const { t } = useTranslation();
  const { plan, shutter } = flow;
  const { shots } = shutter;
  const dateHint = useDateHint(plan);
  const incompleteRooms = plan.rooms.filter(isRoomIncomplete);
  const skippedCount = plan.rooms.reduce((sum, roomPlan) => sum + countReferences(roomPlan, 'skipped'), 0);
  const title =
    shots.length > 0 ? t('capture.summary.title', { count: shots.length }) : t('capture.summary.noPhotos');
  useAnnouncement(title);

  return (
    <Screen>
      <ScreenBody
        footer={
          <>
            <Button label={t('capture.summary.resume')} variant="plain" onPress={flow.resume} />
            <Button label={t('common.done')} onPress={navigateBack} />
          </>
        }
      >
        <View style={styles.heading}>
          <IconCircle icon={shots.length > 0 ? Check : SkipForward} isInverted={shots.length > 0} />
          <AppText role="heading" variant="subtitle" isCentered>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {joinLabels(t, [plan.residence.name, t(`terms.timePoint.${plan.timePoint}`)])}
          </AppText>
          <AppText variant="label" color={plan.timePoint} isCentered>
            {incompleteRooms.length > 0
              ? t('capture.summary.roomsLeft', { count: incompleteRooms.length })
              : t('capture.summary.noRoomsLeft')}
          </AppText>
        </View>
        <PendingCaptureBanner />
        {shots.length > 0 && (
          <>
            {dateHint !== null && <InlineMessage type="hint" message={dateHint} />}
            <SectionLabel label={t('capture.summary.recorded')} />
            <ListGroup>
              {plan.rooms.map((roomPlan) => (
                <RecordedRoomRow
                  key={getRoomId(roomPlan)}
                  roomPlan={roomPlan}
                  shots={shots}
                  onSelect={flow.goToStep}
                />
              ))}
            </ListGroup>
          </>
        )}
        {(incompleteRooms.length > 0 || skippedCount > 0) && (
          <>
            <SectionLabel label={t('capture.summary.remaining')} />
            <ListGroup>
              {skippedCount > 0 && (
                <ListRow
                  label={t('capture.summary.revisitSkipped')}
                  value={t('common.photoCount', { count: skippedCount })}
                  icon={SkipForward}
                  onPress={() => flow.goToStep(findStepInRooms(plan.rooms, 'skipped'))}
                />
              )}
              {incompleteRooms.map((roomPlan) => (
                <ListRow
                  key={getRoomId(roomPlan)}
                  label={getRoomName(t, roomPlan.room)}
                  value={getRoomStatusLabel(t, roomPlan)}
                  icon={getRoomIcon(roomPlan.room)}
                  onPress={() => flow.goToStep(getRoomStep(roomPlan))}
                />
              ))}
            </ListGroup>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

type RecordedRoomRowProps = { roomPlan: RoomPlan; shots: readonly Shot[]; onSelect: CaptureFlow['goToStep'] };

function RecordedRoomRow({ roomPlan, shots, onSelect }: RecordedRoomRowProps): ReactElement | null {
  const { t } = useTranslation();
  const roomShots = shots.filter(
    ({ destination }) => destination.type !== 'draft' && destination.location.roomId === getRoomId(roomPlan),
  );
  const [firstShot] = roomShots;
  if (firstShot === undefined) return null;
  return (
    <ListRow
      label={getRoomName(t, roomPlan.room)}
      value={t('common.photoCount', { count: roomShots.length })}
      leading={<ShotImage shot={firstShot} contentFit="cover" style={styles.thumbnail} />}
      isStrong
      onPress={() => onSelect(getRoomStep(roomPlan))}
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  thumbnail: { width: 44, height: 44, borderRadius: radius.thumbnail },
});
