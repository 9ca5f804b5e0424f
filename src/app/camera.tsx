export { DraftCameraScreen as default } from '@/features/capture/draft-camera-screen';
