import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ListRow } from '@/components/list-row';
import { selectLinkedRecords } from '@/domain/link-candidates';
import type { RecordForm } from '@/domain/record-form';
import { Thumbnail } from '@/features/photo-display/thumbnail';

import { LinkSheet } from './link-sheet';
import { useLinkCandidates } from './use-link-candidates';

const THUMBNAIL_SIZE = 32;

type LinkRowProps = { control: Control<RecordForm>; recordId: string; residenceId: string };

/** Renders nothing while the room has no earlier record. */
export function LinkRow({ control, recordId, residenceId }: LinkRowProps): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field: earlierRecordIds } = useController({ control, name: 'earlierRecordIds' });
  const [roomId, timePoint, roomPart] = useWatch({ control, name: ['roomId', 'timePoint', 'roomPart'] });
  // The saved record is itself an earlier record once the form moves it to a later time point.
  const candidates = useLinkCandidates({ residenceId, roomId, timePoint }, roomPart).filter(
    ({ id }) => id !== recordId,
  );
  if (candidates.length === 0) return null;

  const linkType = timePoint === 'preMoveOut' ? 'sameSpot' : 'related';
  const linkedRecords = selectLinkedRecords(candidates, earlierRecordIds.value, timePoint);
  const [firstRecord] = linkedRecords;

  function getValueLabel(): string {
    if (firstRecord === undefined) return t('recordEditor.links.none');
    if (linkedRecords.length > 1) return t('common.recordCount', { count: linkedRecords.length });
    return t(`terms.timePoint.${firstRecord.timePoint}`);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        type="picker"
        label={t(`recordEditor.links.${linkType}`)}
        value={getValueLabel()}
        trailing={firstRecord && <Thumbnail photo={firstRecord.photos[0]} size={THUMBNAIL_SIZE} />}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <LinkSheet
          linkType={linkType}
          candidates={candidates}
          linkedIds={linkedRecords.map(({ id }) => id)}
          onChange={earlierRecordIds.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
