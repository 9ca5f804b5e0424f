import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/inline-message';
import { OptionList } from '@/components/option-sheet';
import { getRoomOptions } from '@/components/room-options';
import { Sheet } from '@/components/sheet';
import { TimePointSwitcher } from '@/components/time-point-switcher';
import type { DraftPhoto } from '@/domain/photo';
import type { Residence } from '@/domain/residence';
import type { TimePoint } from '@/domain/time-point';
import { findTimePointMismatch } from '@/domain/time-point-mismatch';
import { getTimePointMismatchMessage } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

import type { ImportDraft } from './import-draft';

type AssignSheetProps = {
  residence: Residence;
  draft: ImportDraft;
  selectedPhotos: DraftPhoto[];
  timePoint: TimePoint;
  onTimePointChange(timePoint: TimePoint): void;
  onAssign(roomId: string | null): void;
  onClose(): void;
};

export function AssignSheet({
  residence,
  draft,
  selectedPhotos,
  timePoint,
  onTimePointChange,
  onAssign,
  onClose,
}: AssignSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [mismatch] = selectedPhotos.flatMap(
    ({ takenAt }) => findTimePointMismatch(takenAt, timePoint, residence) ?? [],
  );
  const duplicateCount = selectedPhotos.filter(({ id }) => draft.duplicatePhotoIds.includes(id)).length;
  return (
    <Sheet title={t('photoImport.assign', { count: selectedPhotos.length })} onClose={onClose}>
      <TimePointSwitcher value={timePoint} onChange={onTimePointChange} />
      {mismatch && <InlineMessage type="hint" message={getTimePointMismatchMessage(t, mismatch, language)} />}
      {duplicateCount > 0 && (
        <InlineMessage type="hint" message={t('photoImport.duplicatesSelected', { count: duplicateCount })} />
      )}
      <OptionList options={getRoomOptions(t, draft.rooms)} value={undefined} onSelect={onAssign} />
    </Sheet>
  );
}
