// What a browser fetches after its first screen. It is one script, because Metro would move
// whatever two such scripts share into the first.
export { BusinessProfileScreen } from '@/components/account/BusinessProfileScreen';
export { ResetPasswordScreen } from '@/components/account/ResetPasswordScreen';
export { SettingsScreen } from '@/components/account/SettingsScreen';
export { ApplicationDetail } from '@/components/applications/ApplicationDetail';
export { ApplicationsScreen } from '@/components/applications/ApplicationsScreen';
export { CallDetail } from '@/components/calls/CallDetail';
export { EditCall, NewCall } from '@/components/calls/CallEditor';
export { CallsScreen } from '@/components/calls/CallsScreen';
export { CompareScreen } from '@/components/compare/CompareScreen';
export { OpenContactSheet } from '@/components/contact/OpenContactSheet';
export { NeedsScreen } from '@/components/dashboard/NeedsScreen';
export { OpenCallsScreen } from '@/components/dashboard/OpenCallsScreen';
export { FinderScreen } from '@/components/finder/FinderScreen';
export { InviteDetail } from '@/components/invites/InviteDetail';
export { InvitesScreen } from '@/components/invites/InvitesScreen';
export { Conversation } from '@/components/messages/Conversation';
export { MessagesScreen } from '@/components/messages/MessagesScreen';
export { NotificationsScreen } from '@/components/notifications/NotificationsScreen';
export { PipelineScreen } from '@/components/pipeline/PipelineScreen';
export { ProjectDetail } from '@/components/projects/ProjectDetail';
export { EditProject, ProjectEditor } from '@/components/projects/ProjectEditor';
export { ProjectsScreen } from '@/components/projects/ProjectsScreen';
export { ReviewScreen } from '@/components/review/ReviewScreen';
export { SavedSearchesScreen } from '@/components/saved-searches/SavedSearchesScreen';
export { ScheduleScreen } from '@/components/schedule/ScheduleScreen';
export { SlotDetail } from '@/components/schedule/SlotDetail';
export { ShortlistScreen } from '@/components/shortlist/ShortlistScreen';
