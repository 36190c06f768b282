import { pressButton } from '../support/app';
import { addSamplePhotos } from '../support/photos';
import type { Scene } from '../support/scenes';

const withPro = { modes: { billing: 'subscribed' } };

export const scenes: Scene[] = [
  { name: 'photos', url: '/photos', act: addSamplePhotos },
  { name: 'photos-empty', url: '/photos' },
  { name: 'photos-add', url: '/photos', act: (page) => pressButton(page, 'Add a photo') },
  {
    name: 'photos-camera-blocked',
    url: '/photos',
    setup: { modes: { imagePicker: 'blocked' } },
    async act(page) {
      await pressButton(page, 'Add a photo');
      await pressButton(page, 'Take a photo');
    },
  },
  { name: 'photos-viewer', url: '/photo/photo-2', act: addSamplePhotos },
  {
    name: 'photos-edit',
    url: '/photo/photo-2',
    async act(page) {
      await addSamplePhotos(page);
      await pressButton(page, 'Edit');
    },
  },
  { name: 'photos-compare', url: '/photo-compare', setup: withPro, act: addSamplePhotos },
  { name: 'photos-compare-locked', url: '/photo-compare' },
  { name: 'photos-compare-empty', url: '/photo-compare', setup: withPro },
  { name: 'photos-picture', url: '/progress-picture', act: addSamplePhotos, height: 1100 },
  {
    name: 'photos-picture-pair',
    url: '/progress-picture',
    setup: withPro,
    act: addSamplePhotos,
    height: 1220,
  },
  { name: 'photos-picture-no-photo', url: '/progress-picture' },
];
