import { router, type Href } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { spacing, useColors, useIsLargeText } from '@/components/theme';
import { useFeedback } from '@/components/use-feedback';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { routes } from '@/features/navigation/routes';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { formatDate } from '@/i18n/formatters';
import { joinLabels } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services-context';

import { loadResidenceSummaries, type ResidenceSummary } from './load-residence-summaries';
import { activateResidence } from './residence-commands';

const THUMBNAIL_SIZE = 44;

/** The rows that switch, edit and add residences. `onAction` runs after a switch and before a navigation. */
export function ResidenceList({ onAction }: { onAction?(): void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { showSaveError } = useFeedback();
  const summaries = useDatabaseQuery(['residenceSummaries'], loadResidenceSummaries);

  function selectResidence(residenceId: string): void {
    services.haptics.playHaptic('selection');
    activateResidence(services, residenceId).match(() => onAction?.(), showSaveError);
  }

  function openRoute(route: Href): void {
    onAction?.();
    router.navigate(route);
  }

  return (
    <ListGroup>
      {summaries.map((summary) => (
        <ResidenceRow
          key={summary.residence.id}
          summary={summary}
          onSelect={() => selectResidence(summary.residence.id)}
          onEdit={() => openRoute(routes.editResidence(summary.residence.id))}
        />
      ))}
      <ListRow icon={Plus} label={t('residence.add')} onPress={() => openRoute(routes.addResidence())} />
    </ListGroup>
  );
}

type ResidenceRowProps = { summary: ResidenceSummary; onSelect(): void; onEdit(): void };

function ResidenceRow({ summary, onSelect, onEdit }: ResidenceRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { name, moveInDate } = summary.residence;
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.option}>
        <ListRow
          type="radio"
          label={name}
          description={joinLabels(t, [
            moveInDate && t('residence.movedIn', { date: formatDate(moveInDate, language) }),
            t('common.recordCount', { count: summary.recordCount }),
          ])}
          leading={
            !isLargeText && (
              <Thumbnail photo={summary.coverPhoto} size={THUMBNAIL_SIZE} fallbackIcon={House} />
            )
          }
          isStrong
          isChecked={summary.isActive}
          onPress={onSelect}
        />
      </View>
      <IconButton
        icon={Pencil}
        label={t('residence.editNamed', { name })}
        background="background"
        size={32}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  option: { flex: 1 },
});
