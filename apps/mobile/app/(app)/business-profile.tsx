export { BusinessProfileScreen as default } from '@/components/account/BusinessProfileScreen';
