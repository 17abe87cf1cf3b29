export { InvitesScreen as default } from '@/components/invites/InvitesScreen';
