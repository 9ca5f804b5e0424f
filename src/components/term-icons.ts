import type { LucideIcon } from 'lucide-react-native';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Fence from 'lucide-react-native/icons/fence';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Lamp from 'lucide-react-native/icons/lamp';
import Slash from 'lucide-react-native/icons/slash';
import Sofa from 'lucide-react-native/icons/sofa';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Toilet from 'lucide-react-native/icons/toilet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Symptom } from '@/domain/condition-record';
import type { Room, RoomKind } from '@/domain/room';

const ROOM_ICONS: Record<RoomKind, LucideIcon> = {
  entrance: DoorOpen,
  living: Sofa,
  kitchen: CookingPot,
  bath: Bath,
  toilet: Toilet,
  washroom: WashingMachine,
  bedroom: BedDouble,
  balcony: Fence,
  other: Lamp,
};

const SYMPTOM_ICONS: Record<Symptom, LucideIcon> = {
  scratch: Slash,
  dirt: SprayCan,
  waterArea: Droplets,
  fixture: Wrench,
  other: Ellipsis,
};

/** A null `room` is Whole home. */
export function getRoomIcon(room: Pick<Room, 'kind'> | null): LucideIcon {
  return room === null ? House : ROOM_ICONS[room.kind];
}

/** A null `symptom` is Photo only. */
export function getSymptomIcon(symptom: Symptom | null): LucideIcon {
  return symptom === null ? Image : SYMPTOM_ICONS[symptom];
}
