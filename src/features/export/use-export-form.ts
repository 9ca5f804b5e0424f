import { useState } from 'react';

import type { Language } from '@/domain/language';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useLanguage } from '@/i18n/use-language';
import type { ReportSelection } from '@/report/report-selection';

import { loadExportOptions, type ExportOptions } from './load-export-options';

export type ExportForm = {
  options: ExportOptions;
  selection: ReportSelection;
  areAllRoomsSelected: boolean;
  selectResidence(residenceId: string): void;
  toggleTimePoint(timePoint: TimePoint): void;
  /** Null is Whole home. */
  toggleRoom(roomId: string | null): void;
  toggleAllRooms(): void;
  selectLanguage(language: Language): void;
  toggleComparison(): void;
};

/** Starts with everything in `initialResidenceId`. It stores exclusions, so a room that is added later is selected. */
export function useExportForm(initialResidenceId: string): ExportForm {
  const appLanguage = useLanguage();
  const [residenceId, setResidenceId] = useState(initialResidenceId);
  const [excludedTimePoints, setExcludedTimePoints] = useState<TimePoint[]>([]);
  const [excludedRoomIds, setExcludedRoomIds] = useState<(string | null)[]>([]);
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const [hasComparison, setHasComparison] = useState(true);

  const options = useDatabaseQuery(['exportOptions', residenceId], ({ database }) =>
    loadExportOptions(database, residenceId),
  );
  const allRoomIds = [...options.rooms.map(({ id }) => id), null];
  const roomIds = allRoomIds.filter((roomId) => !excludedRoomIds.includes(roomId));
  const areAllRoomsSelected = roomIds.length === allRoomIds.length;

  return {
    options,
    selection: {
      residenceId: options.selectedResidence?.residence.id ?? residenceId,
      timePoints: TIME_POINTS.filter((timePoint) => !excludedTimePoints.includes(timePoint)),
      roomIds,
      language: chosenLanguage ?? appLanguage,
      hasComparison,
    },
    areAllRoomsSelected,
    selectResidence(selectedResidenceId) {
      if (selectedResidenceId !== residenceId) setExcludedRoomIds([]);
      setResidenceId(selectedResidenceId);
    },
    toggleTimePoint: (timePoint) => setExcludedTimePoints((previous) => toggleValue(previous, timePoint)),
    toggleRoom: (roomId) => setExcludedRoomIds((previous) => toggleValue(previous, roomId)),
    toggleAllRooms: () => setExcludedRoomIds(areAllRoomsSelected ? allRoomIds : []),
    selectLanguage: setChosenLanguage,
    toggleComparison: () => setHasComparison((previous) => !previous),
  };
}

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
