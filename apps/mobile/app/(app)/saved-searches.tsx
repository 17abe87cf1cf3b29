export { SavedSearchesScreen as default } from '@/components/saved-searches/SavedSearchesScreen';
