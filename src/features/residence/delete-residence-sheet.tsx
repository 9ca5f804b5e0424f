import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useFeedback } from '@/components/use-feedback';
import { countRecordsInScope } from '@/database/record-scope';
import { listRooms } from '@/database/rooms';
import type { Residence } from '@/domain/residence';
import { isSameResidenceName } from '@/domain/residence-fields';
import { TIME_POINTS } from '@/domain/time-point';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import type { Database } from '@/services/database-driver';
import { useServices } from '@/services/services-context';

import { deleteResidenceWithPhotos } from './residence-commands';

type DeleteResidenceSheetProps = { residence: Residence; onClose(): void; onDeleted(): void };

export function DeleteResidenceSheet({
  residence,
  onClose,
  onDeleted,
}: DeleteResidenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { showSuccess, showError } = useFeedback();
  const [typedName, setTypedName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const counts = useDatabaseQuery(['residenceContents', residence.id], ({ database }) =>
    countContents(database, residence.id),
  );

  function deleteResidence(): void {
    if (deleteResidenceWithPhotos(services, residence.id).isErr()) {
      showError(t('common.deleteFailed'));
      setErrorMessage(t('common.deleteFailed'));
      return;
    }
    showSuccess(t('residence.deleted'));
    onClose();
    onDeleted();
  }

  return (
    <Sheet
      title={t('residence.delete')}
      onClose={onClose}
      footer={
        <>
          {/* In the footer, so that the keyboard cannot push the field out of view. */}
          <TextField
            label={t('residence.confirmName')}
            value={typedName}
            placeholder={residence.name}
            errorMessage={errorMessage}
            autoCapitalize="none"
            returnKeyType="done"
            onChangeText={setTypedName}
          />
          <Button
            label={t('residence.deleteAction')}
            variant="danger"
            isDisabled={!isSameResidenceName(typedName, residence.name)}
            onPress={deleteResidence}
          />
        </>
      }
    >
      <Banner
        icon={TriangleAlert}
        title={t('residence.deleteWarning')}
        message={t('residence.deleteContents', {
          name: residence.name,
          rooms: t('residence.roomCount', { count: counts.roomCount }),
          records: t('common.recordCount', { count: counts.recordCount }),
          photos: t('common.photoCount', { count: counts.photoCount }),
        })}
      />
    </Sheet>
  );
}

function countContents(
  database: Database,
  residenceId: string,
): { roomCount: number; recordCount: number; photoCount: number } {
  const roomIds = listRooms(database, residenceId).map(({ id }) => id);
  const scope = { residenceId, timePoints: TIME_POINTS, roomIds: [...roomIds, null] };
  return { roomCount: roomIds.length, ...countRecordsInScope(database, scope) };
}
