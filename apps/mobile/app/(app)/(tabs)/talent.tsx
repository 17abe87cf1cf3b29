export { Talent as default } from '@/components/shell/Talent';
