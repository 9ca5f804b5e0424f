import { sumClaimAmounts } from './claim-amount';

/** `claimTotalYen` is null when none of the records has an amount. */
export type RecordTotals = { recordCount: number; claimTotalYen: number | null };

export function sumRecordCounts(groups: readonly RecordTotals[]): RecordTotals {
  return {
    recordCount: groups.reduce((sum, group) => sum + group.recordCount, 0),
    claimTotalYen: sumClaimAmounts(groups.map((group) => group.claimTotalYen)),
  };
}
