import express, { type Express, type RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { getRouteTemplate } from '../http/errorHandler';

/** The default of 10 ms wakes an idle server a hundred times a second. */
const LOOP_SAMPLE_INTERVAL_MS = 100;

export interface Metrics {
  measureRequest: RequestHandler;
  /** Serves `GET /metrics`. It has its own loopback port, so the public proxy cannot reach it. */
  handleScrape: Express;
}

export function createMetrics(
  gateways: Record<string, { connectionCount: number }>,
): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({
    register: registry,
    eventLoopMonitoringPrecision: LOOP_SAMPLE_INTERVAL_MS,
  });
  const requestDuration = new Histogram({
    name: 'lintel_http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  registry.registerMetric(
    new Gauge({
      name: 'lintel_open_sockets',
      help: 'Open WebSocket connections on this server.',
      labelNames: ['gateway'],
      registers: [],
      collect() {
        for (const [gateway, { connectionCount }] of Object.entries(gateways)) {
          this.set({ gateway }, connectionCount);
        }
      },
    }),
  );

  return {
    measureRequest(request, response, next) {
      const stopTimer = requestDuration.startTimer();
      response.on('finish', () =>
        stopTimer({
          method: request.method,
          route: getRouteTemplate(request),
          status: response.statusCode,
        }),
      );
      next();
    },
    handleScrape: express().get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    }),
  };
}
