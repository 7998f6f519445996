export { EntryFormScreen as default } from '@/components/entries/entry-form-screen';
