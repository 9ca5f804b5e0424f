import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';

import type { RecordWithPhotos } from '@/domain/condition-record';
import type { TimePoint } from '@/domain/time-point';
import { routes } from '@/features/navigation/routes';
import { getRecordTitle } from '@/i18n/labels';

type FollowUpAction = { icon: LucideIcon; label: string; accessibilityLabel: string; route: Href };

/** Returns the action that adds a record at `timePoint` and links it to `earlierRecord`. */
export function getFollowUpAction(
  t: TFunction,
  earlierRecord: RecordWithPhotos,
  timePoint: TimePoint,
): FollowUpAction {
  const { id, roomId, photos } = earlierRecord;
  const isCharge = timePoint === 'postBilling';
  const { icon, label, route } =
    !isCharge && photos.length > 0
      ? { icon: Camera, label: t('room.retake'), route: routes.retakeRecord(id) }
      : {
          icon: Plus,
          label: t(isCharge ? 'room.addCharge' : 'room.addRecord'),
          route: routes.addRecord({ roomId, timePoint, earlierRecordId: id }),
        };
  const title = getRecordTitle(t, earlierRecord);
  return { icon, label, route, accessibilityLabel: t('room.actionOnRecord', { action: label, title }) };
}
