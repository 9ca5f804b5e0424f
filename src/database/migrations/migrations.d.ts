import type { migrate } from 'drizzle-orm/expo-sqlite/migrator';

/** drizzle-kit generates `migrations.js`. */
declare const migrations: Parameters<typeof migrate>[1];
export default migrations;
