// PLACEHOLDER(media)
const AvatarPicker = () => null;

export default AvatarPicker;
