import type { Result } from 'neverthrow';

import { getSetting, setSetting } from '@/database/settings';
import { runInTransaction, type DatabaseError, type DatabaseServices } from '@/database/transaction';

export function dismissReportHint(
  services: DatabaseServices,
  residenceId: string,
): Result<void, DatabaseError> {
  return runInTransaction(services, (transaction) => {
    const residenceIds = getSetting(transaction, 'reportHintDismissedResidenceIds') ?? [];
    setSetting(transaction, 'reportHintDismissedResidenceIds', [...residenceIds, residenceId]);
  });
}
