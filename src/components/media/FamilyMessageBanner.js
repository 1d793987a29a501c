// PLACEHOLDER(media)
const FamilyMessageBanner = () => null;

export default FamilyMessageBanner;
