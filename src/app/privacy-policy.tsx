export { PrivacyPolicyScreen as default } from '@/features/about/privacy-policy-screen';
