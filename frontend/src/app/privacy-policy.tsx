export { PrivacyPolicyScreen as default } from '@/screens/about/LegalScreens';
