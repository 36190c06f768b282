export { ProgressPictureScreen as default } from '@/features/photos/ProgressPictureScreen';
