import { EditProject } from '@/components/projects/ProjectEditor';
import { recordRoute } from '@/components/workflow/record-route';

export default recordRoute(EditProject);
