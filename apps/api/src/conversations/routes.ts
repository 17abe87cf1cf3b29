import {
  message,
  messageBulkInput,
  messageInput,
  messageQuery,
  pageOf,
  thread,
  threadChange,
  threadInput,
  threadPage,
  threadQuery,
} from '@callboard/contract';
import type { Routes } from '../http/routes';
import { collection } from '../records/collection';
import { listMessages, listThreads, readMessage, readThread } from './queries';
import { markThreadRead, openThread, sendMessage, sendMessages } from './rules';

export const conversationRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const threads = collection(app, db, '/threads', thread, (viewer, id) =>
    readThread(context, viewer, id),
  );
  threads.list(threadQuery, threadPage, (viewer, query) => listThreads(context, viewer, query));
  threads.create(threadInput, (tx, recruiterId, { artistId }) =>
    openThread(tx, recruiterId, artistId),
  );
  threads.change(threadChange, markThreadRead);

  const messages = collection(app, db, '/messages', message, ({ recruiterId }, id) =>
    readMessage(db, recruiterId, id),
  );
  messages.list(messageQuery, pageOf(message), ({ recruiterId }, query) =>
    listMessages(db, recruiterId, query),
  );
  messages.create(messageInput, sendMessage);
  messages.createInBulk(messageBulkInput, sendMessages);
};
