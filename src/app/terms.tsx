export { TermsScreen as default } from '@/features/pro/TermsScreen';
