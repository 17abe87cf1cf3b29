export { OpenCallsScreen as default } from '@/components/dashboard/OpenCallsScreen';
