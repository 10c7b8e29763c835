import { availableParallelism } from 'node:os';

/** Each worker's servers hold about 20 of PostgreSQL's default 100 connections. */
export const WORKER_COUNT = Math.min(availableParallelism(), 4);
