import { addResidence } from './builders';
import { createTestServices, type TestServices } from './test-services';

export type ResidenceFixture = TestServices & ReturnType<typeof addResidence>;

/** A fresh device with "Test Flat" and its eight default rooms. */
export async function createResidenceFixture(
  fields?: Parameters<typeof addResidence>[1],
): Promise<ResidenceFixture> {
  const testServices = await createTestServices();
  return { ...testServices, ...addResidence(testServices.services, fields) };
}

/** Returns the number of SQL statements that `callback` runs. */
export function countStatements({ device }: TestServices, callback: () => void): number {
  let statementCount = 0;
  device.databaseDriver.onStatement = () => (statementCount += 1);
  callback();
  return statementCount;
}
