export { AdviceScreen as default } from '@/features/about/advice-screen';
