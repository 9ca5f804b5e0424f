import { listRoomCoverPhotos } from '@/database/cover-photos';
import { listRecordCounts } from '@/database/record-counts';
import { getResidence } from '@/database/residences';
import { getRetakeProgress, type RetakeProgress } from '@/database/retakes';
import { listRooms } from '@/database/rooms';
import { getSetting } from '@/database/settings';
import { calculateCoveragePercent } from '@/domain/coverage';
import type { Photo } from '@/domain/photo';
import { sumRecordCounts, type RecordTotals } from '@/domain/record-totals';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import type { Services } from '@/services/services';

/** The totals and the cover photo are those of the selected time point. */
export type BoardCard = RecordTotals & {
  /** Null is Whole home. */
  room: Room | null;
  recordedTimePoints: TimePoint[];
  coverPhoto: Photo | null;
};

export type Board = {
  residence: Residence;
  rooms: Room[];
  /** A card per room, then Whole home when it has records or the time point is After billing. */
  cards: BoardCard[];
  unrecordedRooms: Room[];
  coveragePercent: number;
  /** Of the selected time point, Whole home included. */
  totals: RecordTotals;
  /** True when any time point has a record. */
  hasRecords: boolean;
  /** Null unless the selected time point is Before move-out. */
  retakeProgress: RetakeProgress | null;
  shouldShowReportHint: boolean;
};

/** Returns the Board at the residence's selected time point, or null when the residence was deleted. */
export function loadBoard({ database }: Pick<Services, 'database'>, residenceId: string): Board | null {
  const residence = getResidence(database, residenceId);
  if (residence === null) return null;

  const timePoint = residence.selectedTimePoint;
  const rooms = listRooms(database, residenceId);
  const recordCounts = listRecordCounts(database, residenceId);
  const coverPhotos = listRoomCoverPhotos(database, residenceId, timePoint);
  const dismissedResidenceIds = getSetting(database, 'reportHintDismissedResidenceIds') ?? [];

  function createCard(room: Room | null): BoardCard {
    const roomCounts = recordCounts.filter(({ roomId }) => roomId === (room?.id ?? null));
    return {
      ...sumRecordCounts(roomCounts.filter((group) => group.timePoint === timePoint)),
      room,
      recordedTimePoints: TIME_POINTS.filter((candidate) =>
        roomCounts.some((group) => group.timePoint === candidate),
      ),
      coverPhoto: coverPhotos.find(({ roomId }) => roomId === room?.id) ?? null,
    };
  }

  const roomCards = rooms.map(createCard);
  const wholeHomeCard = createCard(null);
  const shouldShowWholeHome = timePoint === 'postBilling' || wholeHomeCard.recordedTimePoints.length > 0;
  const unrecordedRooms = rooms.filter((_, index) => roomCards[index]?.recordCount === 0);
  const coveragePercent = calculateCoveragePercent(rooms.length - unrecordedRooms.length, rooms.length);

  return {
    residence,
    rooms,
    cards: shouldShowWholeHome ? [...roomCards, wholeHomeCard] : roomCards,
    unrecordedRooms,
    coveragePercent,
    totals: sumRecordCounts([...roomCards, wholeHomeCard]),
    hasRecords: recordCounts.length > 0,
    retakeProgress: timePoint === 'preMoveOut' ? getRetakeProgress(database, residenceId) : null,
    shouldShowReportHint:
      timePoint === 'moveIn' && coveragePercent === 100 && !dismissedResidenceIds.includes(residenceId),
  };
}
