import { usePlaybackStore } from '@store/playbackStore';
import { useSnapshotStore } from '@store/snapshotStore';
import { useUploadProgressStore, useUploadStore } from '@store/uploadStore';
import { buildId, buildStaff } from './factories';

const HOUR_MS = 60 * 60 * 1000;

export const BLUE = '#1560FF';
export const RED = '#F01E2C';

beforeEach(() =>
  [
    usePlaybackStore,
    useSnapshotStore,
    useUploadProgressStore,
    useUploadStore,
  ].forEach(store => store.setState(store.getInitialState())),
);

export const buildMediaUrl = (variant = 'original') =>
  `/media/${buildId('media')}/${variant}?token=signature`;

export const buildAlbum = overrides => ({
  id: buildId('album'),
  patientName: 'Haru Sato',
  title: 'Garden',
  photoCount: 0,
  coverUrl: null,
  updatedAt: '2027-01-01T09:00:00Z',
  ...overrides,
});

export const buildPhoto = overrides => ({
  id: buildId('photo'),
  callId: null,
  imageUrl: buildMediaUrl(),
  thumbnailUrl: buildMediaUrl('thumbnail'),
  createdByName: 'Ken Sato',
  createdAt: '2027-01-01T09:00:00Z',
  ...overrides,
});

export const buildMessage = overrides => ({
  id: buildId('message'),
  patientName: 'Haru Sato',
  sender: buildStaff({ displayName: 'Ken Sato' }),
  text: 'Love you!',
  video: null,
  videoUrl: null,
  createdAt: new Date().toISOString(),
  showUntil: new Date(Date.now() + 48 * HOUR_MS).toISOString(),
  ...overrides,
});

export const buildVideoMessage = (state = 'ready') =>
  buildMessage({
    text: '',
    videoUrl: buildMediaUrl(),
    video: {
      state,
      durationSeconds: 12,
      thumbnailUrl: buildMediaUrl('thumbnail'),
    },
  });

export const buildSnapshot = overrides => ({
  id: 'snapshot-1',
  callId: 'call-1',
  patientId: 'haru',
  imageUrl: buildMediaUrl(),
  width: 400,
  height: 200,
  strokeColors: { staff: BLUE, patient: RED },
  strokes: [],
  ...overrides,
});

export const buildUploadController = () => ({
  enqueueUpload: jest.fn(async () => {}),
  retryUpload: jest.fn(),
  removeUpload: jest.fn(),
});
