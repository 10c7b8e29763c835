import { availableParallelism } from 'node:os';

/** Each worker's servers hold about 20 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 4;

/** One more than the cores, because many tests wait for video that plays in real time. */
export const WORKER_COUNT = Math.min(
  availableParallelism() + 1,
  MAX_WORKER_COUNT,
);
