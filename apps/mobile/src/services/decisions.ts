import type { RegretsInput, Wordings } from '@callboard/contract';
import { api } from './api';

export const decisions = {
  wordings: () => api.get('/me/wordings'),
  remember: (body: Wordings) => api.patch('/me/wordings', { body }),
  sendRegrets: (id: string, body: RegretsInput, key: string) =>
    api.post('/calls/{id}/regrets', { path: { id }, body, key }),
};
