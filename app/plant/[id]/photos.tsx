export { PhotoViewerScreen as default } from '@/screens/photo-viewer/PhotoViewerScreen'
