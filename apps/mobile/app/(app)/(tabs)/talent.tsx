export { TalentScreen as default } from '@/components/talent/TalentScreen';
