export { ApplicationsScreen as default } from '@/components/applications/ApplicationsScreen';
