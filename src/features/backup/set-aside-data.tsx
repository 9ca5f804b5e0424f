import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';

import type { RawDataExport } from './use-raw-data-export';

type SetAsideDataProps = { rawDataExport: RawDataExport; isDisabled: boolean };

/** After a recovery, the photos that are newer than the restored backup have no row, so no backup holds them. */
export function SetAsideData({
  rawDataExport: { fileNames, exportRawData },
  isDisabled,
}: SetAsideDataProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('recovery.setAside.title')} />
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          label={t('recovery.rawData.label')}
          description={t('recovery.setAside.description')}
          isDisabled={isDisabled}
          onPress={() => void exportRawData()}
        />
      </ListGroup>
      {fileNames.length > 0 && (
        <Banner icon={Check} title={t('recovery.rawData.saved')} message={fileNames.join('\n')} />
      )}
    </>
  );
}
