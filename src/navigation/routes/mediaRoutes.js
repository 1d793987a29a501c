import AlbumScreen from '@screens/albums/AlbumScreen';
import AlbumsScreen from '@screens/albums/AlbumsScreen';
import PhotoViewerScreen from '@screens/albums/PhotoViewerScreen';
import TakePhotoScreen from '@screens/albums/TakePhotoScreen';
import UnsavedSnapshotScreen from '@screens/albums/UnsavedSnapshotScreen';
import ComposeMessageScreen from '@screens/messages/ComposeMessageScreen';
import MessagesScreen from '@screens/messages/MessagesScreen';
import RingtonesScreen from '@screens/ringtones/RingtonesScreen';

export const mediaRoutes = {
  Albums: AlbumsScreen,
  Album: AlbumScreen,
  PhotoViewer: PhotoViewerScreen,
  TakePhoto: TakePhotoScreen,
  UnsavedSnapshot: UnsavedSnapshotScreen,
  Messages: MessagesScreen,
  ComposeMessage: ComposeMessageScreen,
  Ringtones: RingtonesScreen,
};
