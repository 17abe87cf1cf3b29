export { ShortlistScreen as default } from '@/components/shortlist/ShortlistScreen';
