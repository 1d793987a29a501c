/** @import { Album, AlbumCreation, AlbumUpdate, PhotoCreation } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { usePagedQuery } from '../usePagedQuery';
import { useResourceMutation } from '../useResourceMutation';

/** Lists one patient's albums, or the whole group's if `patientId` is undefined. */
export const useAlbumList = patientId =>
  usePagedQuery({
    queryKey: ['albums', { patientId }],
    path: '/albums',
    params: { patientId },
    meta: { persist: true },
  });

export const useAlbum = albumId =>
  useQuery({
    queryKey: ['albums', albumId],
    /** @returns {Promise<Album>} */
    queryFn: async () => (await apiClient.get(`/albums/${albumId}`)).data,
    meta: { persist: true },
  });

export const usePhotoList = albumId =>
  usePagedQuery({
    queryKey: ['albums', albumId, 'photos'],
    path: `/albums/${albumId}/photos`,
    meta: { persist: true },
  });

export const useCreateAlbum = () =>
  useResourceMutation('albums', (/** @type {AlbumCreation} */ album) =>
    apiClient.post('/albums', album),
  );

export const useRenameAlbum = albumId =>
  useResourceMutation('albums', (/** @type {AlbumUpdate} */ changes) =>
    apiClient.patch(`/albums/${albumId}`, changes),
  );

export const useDeleteAlbum = () =>
  useResourceMutation('albums', albumId =>
    apiClient.delete(`/albums/${albumId}`),
  );

/** @param {PhotoCreation & {albumId: string}} photo */
export const addPhoto = ({ albumId, ...photo }) =>
  apiClient.post(`/albums/${albumId}/photos`, photo);

export const useDeletePhoto = () =>
  useResourceMutation('albums', photoId =>
    apiClient.delete(`/photos/${photoId}`),
  );
