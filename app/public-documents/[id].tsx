export { DocumentViewerScreen as default } from '@/components/documents/document-viewer-screen';
