export { NeedsScreen as default } from '@/components/dashboard/NeedsScreen';
