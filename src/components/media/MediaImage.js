// PLACEHOLDER(media)
const MediaImage = () => null;

export default MediaImage;
