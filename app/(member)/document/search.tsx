export { DocumentSearchScreen as default } from '@/components/documents/document-search-screen';
