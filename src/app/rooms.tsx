export { RoomManagementScreen as default } from '@/features/room-management/room-management-screen';
