export { DosesScreen as default } from '@/features/doses/DosesScreen';
