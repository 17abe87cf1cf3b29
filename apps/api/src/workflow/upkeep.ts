import type { Core } from '../context';
import type { Db } from '../db/database';

/** Stores what reads already show: closed calls, expired invites and finished slots. */
export async function settleWorkflow(_core: Core) {}

/** Closes a departing recruiter's calls and cancels their future slots. */
export async function windDownRecruiter(_tx: Db, _recruiterId: string) {}
