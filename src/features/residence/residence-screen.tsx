import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DateRow } from '@/components/date-row';
import { InlineMessage } from '@/components/inline-message';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { TextField } from '@/components/text-field';
import { spacing } from '@/components/theme';
import { getResidence } from '@/database/residences';
import { MAX_RESIDENCE_NAME_LENGTH, type Residence } from '@/domain/residence';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { NotFoundScreen } from '@/features/navigation/not-found-screen';

import { DeleteResidenceSheet } from './delete-residence-sheet';
import { useResidenceForm } from './use-residence-form';

/** Edits the residence `residenceId`, or adds one when the route has no such parameter. */
export function ResidenceScreen(): ReactElement {
  const { residenceId } = useLocalSearchParams<{ residenceId?: string }>();
  const residence = useDatabaseQuery(['residence', residenceId], ({ database }) =>
    residenceId === undefined ? null : getResidence(database, residenceId),
  );
  if (residenceId !== undefined && residence === null) return <NotFoundScreen />;
  return <ResidenceForm key={residenceId} residence={residence} />;
}

function ResidenceForm({ residence }: { residence: Residence | null }): ReactElement {
  const { t } = useTranslation();
  const form = useResidenceForm(residence);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { fields, changeFields } = form;

  return (
    <Screen>
      <ScreenHeader title={t(residence ? 'residence.edit' : 'residence.add')} exitType="close" />
      <ScreenBody footer={<Button label={t('common.save')} onPress={form.saveResidence} />}>
        {form.hasSaveFailed && (
          <Banner type="error" title={t('common.saveFailed')} message={t('common.saveFailedHint')} />
        )}
        <TextField
          label={t('residence.name')}
          value={fields.name}
          placeholder={t('residence.namePlaceholder')}
          lengthLimit={MAX_RESIDENCE_NAME_LENGTH}
          errorMessage={form.nameError}
          autoCapitalize="words"
          autoFocus={residence === null}
          returnKeyType="done"
          onChangeText={(name) => changeFields({ name })}
        />
        {residence === null && <InlineMessage type="hint" message={t('residence.defaultRoomsHint')} />}

        <SectionLabel label={t('residence.dates')} />
        <ListGroup>
          <DateRow
            label={t('residence.moveInDate')}
            date={fields.moveInDate}
            onChange={(moveInDate) => changeFields({ moveInDate })}
          />
          <DateRow
            label={t('residence.moveOutDate')}
            date={fields.moveOutDate}
            onChange={(moveOutDate) => changeFields({ moveOutDate })}
          />
        </ListGroup>
        <InlineMessage
          type={form.datesError === null ? 'hint' : 'error'}
          message={form.datesError ?? t('residence.datesHint')}
        />

        {residence && (
          <ListGroup style={styles.deleteGroup}>
            <ListRow
              type="action"
              icon={Trash}
              label={t('residence.delete')}
              isDestructive
              onPress={() => setIsDeleteSheetOpen(true)}
            />
          </ListGroup>
        )}
      </ScreenBody>
      {residence && isDeleteSheetOpen && (
        <DeleteResidenceSheet
          residence={residence}
          onClose={() => setIsDeleteSheetOpen(false)}
          onDeleted={form.closeForm}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteGroup: { marginTop: spacing.md } });
