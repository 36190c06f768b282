export { VialScreen as default } from '@/features/vial/VialScreen';
