/** One file to convert. */
export interface Job {
  source: string;
  /** An empty folder, in which the converter leaves each result under the name of its size. */
  folder: string;
  uploader: string;
  /** Aborts once nobody waits for the result. */
  signal?: AbortSignal;
}

export type JobFiles = Pick<Job, 'source' | 'folder'>;

/** What converting found out. */
export interface Facts {
  durationSec?: number;
  hasPoster?: boolean;
}
