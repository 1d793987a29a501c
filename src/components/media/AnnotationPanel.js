// PLACEHOLDER(media)
const AnnotationPanel = () => null;

export default AnnotationPanel;
