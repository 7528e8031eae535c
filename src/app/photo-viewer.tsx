export { PhotoViewerScreen as default } from '../screens/photos/photo-viewer-screen';
