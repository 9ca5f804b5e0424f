import type { LocalDate, Timestamp } from './date-time';
import type { TimePoint } from './time-point';

export const MAX_RESIDENCE_NAME_LENGTH = 40;

export type Residence = {
  id: string;
  name: string;
  moveInDate: LocalDate | null;
  moveOutDate: LocalDate | null;
  selectedTimePoint: TimePoint;
  createdAt: Timestamp;
};
