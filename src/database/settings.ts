import { eq } from 'drizzle-orm';

import type { BackupHistory } from '@/domain/backup-reminder';
import type { Language } from '@/domain/language';
import type { Database } from '@/services/database-driver';

import { settings } from './schema';

type SettingValues = {
  /** Keyed by residence ID. */
  backupHistory: Record<string, BackupHistory>;
  language: Language;
  activeResidenceId: string;
  /** The residences whose Board no longer mentions sending the report. */
  reportHintDismissedResidenceIds: string[];
  /** The draft that receives the system picker's selection if Android destroys the activity meanwhile. */
  pickerRequest: { draftKey: string; selectionLimit: number };
};

export function getSetting<Key extends keyof SettingValues>(
  database: Database,
  key: Key,
): SettingValues[Key] | null {
  const row = database.select().from(settings).where(eq(settings.key, key)).get();
  return row === undefined ? null : (row.value as SettingValues[Key]);
}

export function setSetting<Key extends keyof SettingValues>(
  database: Database,
  key: Key,
  value: SettingValues[Key],
): void {
  database
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } })
    .run();
}
