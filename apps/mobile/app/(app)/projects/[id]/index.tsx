import { ProjectDetail } from '@/components/projects/ProjectDetail';
import { recordRoute } from '@/components/workflow/record-route';

export default recordRoute(ProjectDetail);
