import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { InlineMessage } from '@/components/inline-message';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { getRecordDate, type RecordWithPhotos } from '@/domain/condition-record';
import { toggleLink } from '@/domain/link-candidates';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { formatDate } from '@/i18n/formatters';
import { getRecordTitle, joinLabels } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

import { useCandidatePages } from './use-link-candidates';

const THUMBNAIL_SIZE = 64;

type LinkSheetProps = {
  /** `sameSpot` allows one link and closes on selection; `related` allows several. */
  linkType: 'sameSpot' | 'related';
  candidates: readonly RecordWithPhotos[];
  linkedIds: readonly string[];
  onChange(linkedIds: string[]): void;
  onClose(): void;
};

export function LinkSheet({
  linkType,
  candidates,
  linkedIds,
  onChange,
  onClose,
}: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { visibleCandidates, hasMore, showMore } = useCandidatePages(candidates, linkedIds);
  const isSingleChoice = linkType === 'sameSpot';

  function chooseLinks(chosenIds: string[]): void {
    onChange(chosenIds);
    onClose();
  }

  return (
    <Sheet
      title={t(`recordEditor.links.${linkType}`)}
      onClose={onClose}
      footer={!isSingleChoice && <Button label={t('common.done')} onPress={onClose} />}
    >
      <InlineMessage type="hint" message={t(`recordEditor.links.${linkType}Hint`)} />
      <ListGroup>
        {isSingleChoice && (
          <ListRow
            type="radio"
            icon={Unlink}
            label={t('recordEditor.links.none')}
            isChecked={linkedIds.length === 0}
            onPress={() => chooseLinks([])}
          />
        )}
        {visibleCandidates.map((record) => (
          <ListRow
            key={record.id}
            type={isSingleChoice ? 'radio' : 'checkbox'}
            leading={<Thumbnail photo={record.photos[0]} size={THUMBNAIL_SIZE} />}
            label={getRecordTitle(t, record)}
            description={joinLabels(t, [
              t(`terms.timePoint.${record.timePoint}`),
              formatDate(getRecordDate(record).date, language),
            ])}
            isStrong
            isChecked={linkedIds.includes(record.id)}
            onPress={() =>
              isSingleChoice ? chooseLinks([record.id]) : onChange(toggleLink(linkedIds, record.id))
            }
          />
        ))}
        {hasMore && <ListRow type="action" label={t('recordEditor.links.showMore')} onPress={showMore} />}
      </ListGroup>
    </Sheet>
  );
}
