export { ResidenceScreen as default } from '@/features/residence/residence-screen';
