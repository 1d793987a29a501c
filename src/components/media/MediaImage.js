import { Image } from 'react-native';
import { useCachedMedia } from '@hooks/useCachedMedia';

/** Shows the image at a media `url` from the disk cache, and `fallback` until it is there. */
const MediaImage = ({ url, fallback = null, ...imageProps }) => {
  const { data: uri } = useCachedMedia(url, 'jpg');
  return uri ? <Image source={{ uri }} {...imageProps} /> : fallback;
};

export default MediaImage;
