import { useEffect, useState } from 'react';

import { closeBackup, type OpenedBackup } from '@/backup/open-backup';
import type { FileStorage } from '@/services/file-storage';

/** State that owns an opened backup: its copy is deleted when the state is replaced or the screen closes. */
export function useOpenedBackup<State extends { backup: OpenedBackup }>(
  fileStorage: FileStorage,
): [State | null, (state: State | null) => void] {
  const [state, setState] = useState<State | null>(null);
  const backup = state?.backup;
  useEffect(
    () => (backup === undefined ? undefined : () => closeBackup(fileStorage, backup)),
    [fileStorage, backup],
  );
  return [state, setState];
}
