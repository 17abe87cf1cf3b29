import { pageOf, project, projectChange, projectInput, projectQuery } from '@callboard/contract';
import type { Routes } from '../../http/routes';
import { tidyMedia } from '../../media/sweep';
import { collection } from '../../records/collection';
import { listProjects, readProject } from './queries';
import { changeProject, createProject, deleteProject } from './rules';

export const projectRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const projects = collection(app, db, '/projects', project, ({ recruiterId }, id) =>
    readProject(db, recruiterId, id),
  );
  projects.list(projectQuery, pageOf(project), ({ recruiterId }, query) =>
    listProjects(db, recruiterId, query),
  );
  projects.create(projectInput, createProject);
  projects.change(projectChange, changeProject);
  projects.remove(deleteProject, () => tidyMedia(context));
};
