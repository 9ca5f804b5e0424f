/** Rounds down, so that 100 means that every room is recorded. */
export function calculateCoveragePercent(recordedRoomCount: number, roomCount: number): number {
  return roomCount === 0 ? 0 : Math.floor((recordedRoomCount * 100) / roomCount);
}
