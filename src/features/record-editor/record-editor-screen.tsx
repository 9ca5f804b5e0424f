import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getActiveResidence } from '@/database/residences';
import type { RecordEditorTarget } from '@/domain/draft-key';
import { TIME_POINTS } from '@/domain/time-point';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { NotFoundScreen } from '@/features/navigation/not-found-screen';
import { parseRoomParameter } from '@/features/navigation/routes';
import type { Database } from '@/services/database-driver';
import { useServices } from '@/services/services-context';

import { loadEditorData } from './load-editor-data';
import { openRecordDraft } from './open-record-draft';
import { RecordEditor } from './record-editor';

type EditorParameters = { recordId?: string; roomId?: string; timePoint?: string; earlierRecordId?: string };

export function RecordEditorScreen(): ReactElement {
  const parameters = useLocalSearchParams<EditorParameters>();
  const [discardCount, setDiscardCount] = useState(0);
  const { recordId, roomId, timePoint, earlierRecordId } = parameters;
  // A new key opens the draft again: after Start over, and when a deep link changes the parameters.
  const key = [discardCount, recordId, roomId, timePoint, earlierRecordId].join(':');
  return (
    <OpenedEditor key={key} parameters={parameters} onStartOver={() => setDiscardCount(discardCount + 1)} />
  );
}

function OpenedEditor({
  parameters,
  onStartOver,
}: {
  parameters: EditorParameters;
  onStartOver(): void;
}): ReactElement {
  const services = useServices();
  const [openedDraft] = useState(() => {
    const target = getTarget(services.database, parameters);
    return target && openRecordDraft(services, target);
  });
  const data = useDatabaseQuery(
    ['recordEditor', openedDraft?.draft.recordId, openedDraft?.draft.residenceId],
    ({ database }) =>
      openedDraft && loadEditorData(database, openedDraft.draft.residenceId, openedDraft.draft.recordId),
  );
  if (openedDraft === null || data === null) return <NotFoundScreen />;
  return <RecordEditor openedDraft={openedDraft} data={data} onStartOver={onStartOver} />;
}

function getTarget(database: Database, parameters: EditorParameters): RecordEditorTarget | null {
  if (parameters.recordId !== undefined) return { type: 'edit', recordId: parameters.recordId };
  const residence = getActiveResidence(database);
  if (residence === null) return null;
  const location = {
    residenceId: residence.id,
    roomId: parameters.roomId === undefined ? null : parseRoomParameter(parameters.roomId),
    timePoint:
      TIME_POINTS.find((timePoint) => timePoint === parameters.timePoint) ?? residence.selectedTimePoint,
  };
  return { type: 'add', location, earlierRecordId: parameters.earlierRecordId ?? null };
}
