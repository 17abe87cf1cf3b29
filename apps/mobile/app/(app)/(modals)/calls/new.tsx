export { NewCall as default } from '@/components/calls/CallEditor';
