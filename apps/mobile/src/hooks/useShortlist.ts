import type { ShortlistChange, ShortlistInput, ShortlistQuery } from '@callboard/contract';
import { projects } from '@/services/projects';
import { shortlist } from '@/services/shortlist';
import { keysOf } from './records';
import { useList, type Filters } from './useList';
import { CANDIDACY, contactWrite, defineWrite, type ContactWrite } from './write';

const keys = keysOf('shortlist');

export const useShortlist = (filters: Filters<ShortlistQuery>) =>
  useList({
    queryKey: keys.list(filters),
    fetch: (paging, signal) => shortlist.list({ ...filters, ...paging }, signal),
    follows: ['candidates'],
  });

type Entry = Omit<ShortlistInput, 'artistId'>;
const toProject = contactWrite<Entry>(shortlist.create, shortlist.createMany);

/** With `newProject`, a project of that title is made first, and takes the entries. */
export const shortlistArtists: ContactWrite<Entry & { newProject?: string }> = {
  async send({ fields: { newProject, ...fields }, artistIds }, key, client) {
    const project = newProject && (await projects.create({ title: newProject }, `${key}-project`));
    const projectId = project ? project.id : fields.projectId;
    return toProject.send({ fields: { ...fields, projectId }, artistIds }, key, client);
  },
  touches: ['projects', ...CANDIDACY],
};

export const changeEntry = defineWrite({
  send: ({ id, ...change }: ShortlistChange & { id: string }) => shortlist.change(id, change),
  touches: CANDIDACY,
});

export const removeEntry = defineWrite({ send: shortlist.remove, touches: CANDIDACY });
