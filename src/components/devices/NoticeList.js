// PLACEHOLDER(devices)
const NoticeList = () => null;

export default NoticeList;
