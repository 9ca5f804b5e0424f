import { listRecords } from '@/database/records';
import type { RecordWithPhotos } from '@/domain/condition-record';

import type { ResidenceFixture } from './residence-fixture';

export function listSavedRecords({ services, residence }: ResidenceFixture): RecordWithPhotos[] {
  return listRecords(services.database, { residenceId: residence.id });
}
