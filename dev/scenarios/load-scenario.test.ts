import { listLinksOfResidence } from '@/database/record-links';
import { listRecords } from '@/database/records';
import { sumClaimAmounts } from '@/domain/claim-amount';

import { createScenarioDevice } from '../../test/helpers/scenario';
import { createTestServices } from '../../test/helpers/test-services';
import { DEMO_TENANCY } from './demo-tenancy';

test('the lines of the demo bill total the 146,300 yen on its page', async () => {
  const { services } = await createTestServices(await createScenarioDevice('demo'));

  const records = listRecords(services.database, { residenceId: 'demo' });

  expect(sumClaimAmounts(records.map((record) => record.claimAmountYen))).toBe(146_300);
});

test('the database accepts every link of the demo tenancy', async () => {
  const { services } = await createTestServices(await createScenarioDevice('demo'));

  const links = listLinksOfResidence(services.database, 'demo');

  expect(links).toHaveLength(DEMO_TENANCY.records.flatMap((record) => record.earlierRecordIds ?? []).length);
});
